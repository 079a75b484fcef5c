CREATE TYPE "public"."challenger_kind" AS ENUM('break100', 'break90', 'break80');--> statement-breakpoint
CREATE TYPE "public"."loop_kind" AS ENUM('starter', 'break100', 'break90', 'break80');--> statement-breakpoint
CREATE TABLE "loops" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "loop_kind" NOT NULL,
	"is_active" boolean NOT NULL,
	"confirmed_milestone_ids" text[] NOT NULL,
	CONSTRAINT "loops_userId_kind_unique" UNIQUE("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "stage_attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "challenger_kind" NOT NULL,
	"stage_id" text NOT NULL,
	"results" jsonb NOT NULL,
	"completed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_reminders" (
	"user_id" uuid NOT NULL,
	"due_on" date NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"content" jsonb NOT NULL,
	CONSTRAINT "push_reminders_user_id_due_on_pk" PRIMARY KEY("user_id","due_on")
);
--> statement-breakpoint
CREATE TABLE "reminder_settings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"is_practice_enabled" boolean NOT NULL,
	"is_vitality_enabled" boolean NOT NULL,
	"is_daily_rule_enabled" boolean NOT NULL,
	"minute_of_day" smallint NOT NULL,
	CONSTRAINT "minute_of_day_range" CHECK ("reminder_settings"."minute_of_day" between 0 and 1439)
);
--> statement-breakpoint
ALTER TABLE "loops" ADD CONSTRAINT "loops_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_attempts" ADD CONSTRAINT "stage_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_reminders" ADD CONSTRAINT "push_reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_settings" ADD CONSTRAINT "reminder_settings_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stage_attempts_user_id_index" ON "stage_attempts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_reminders_due_at_index" ON "push_reminders" USING btree ("due_at");