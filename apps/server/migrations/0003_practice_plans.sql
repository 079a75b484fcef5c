CREATE TYPE "public"."plan_source" AS ENUM('chat', 'planner', 'round', 'tournament', 'loop', 'swing');--> statement-breakpoint
CREATE TYPE "public"."plan_status" AS ENUM('planned', 'inProgress', 'done');--> statement-breakpoint
CREATE TABLE "drill_logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"drill_id" text NOT NULL,
	"category" "category" NOT NULL,
	"is_skipped" boolean NOT NULL,
	"quality" smallint,
	"result" smallint,
	"minutes" smallint NOT NULL,
	"completed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "quality_range" CHECK ("drill_logs"."quality" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "practice_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"source" "plan_source" NOT NULL,
	"source_id" text,
	"minutes" smallint NOT NULL,
	"location" "practice_location" NOT NULL,
	"items" jsonb NOT NULL,
	"ignores_limitations" boolean NOT NULL,
	"scheduled_on" date,
	"status" "plan_status" NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"completed_at" timestamp with time zone,
	CONSTRAINT "plan_minutes_range" CHECK ("practice_plans"."minutes" between 1 and 120)
);
--> statement-breakpoint
ALTER TABLE "drill_logs" ADD CONSTRAINT "drill_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_plans" ADD CONSTRAINT "practice_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "drill_logs_user_id_index" ON "drill_logs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "practice_plans_user_id_index" ON "practice_plans" USING btree ("user_id");