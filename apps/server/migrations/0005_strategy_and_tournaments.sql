CREATE TYPE "public"."risk_level" AS ENUM('safe', 'balanced', 'bold');--> statement-breakpoint
CREATE TYPE "public"."course_feature" AS ENUM('fastGreens', 'slopingGreens', 'smallGreens', 'narrowFairways', 'longHoles', 'deepBunkers', 'thickRough', 'water', 'wind');--> statement-breakpoint
CREATE TABLE "bags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"clubs" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_layouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"course_card_id" uuid NOT NULL,
	"holes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "game_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"round_id" uuid NOT NULL,
	"risk_level" "risk_level" NOT NULL,
	"tee_time" timestamp with time zone NOT NULL,
	"clubs" jsonb NOT NULL,
	"recent_round_count" smallint NOT NULL,
	"weather_town_name" text,
	"keys" jsonb NOT NULL,
	"holes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tournaments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"date" date NOT NULL,
	"started_on" date NOT NULL,
	"course_card_id" uuid,
	"tee_set_id" uuid,
	"features" "course_feature"[] NOT NULL,
	"dreaded_holes" smallint[] NOT NULL,
	"practice_minutes" smallint NOT NULL,
	"practice_locations" "practice_location"[] NOT NULL,
	CONSTRAINT "tournament_minutes_range" CHECK ("tournaments"."practice_minutes" between 10 and 120)
);
--> statement-breakpoint
ALTER TABLE "bags" ADD CONSTRAINT "bags_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_layouts" ADD CONSTRAINT "course_layouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_plans" ADD CONSTRAINT "game_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournaments" ADD CONSTRAINT "tournaments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "course_layouts_user_id_course_card_id_index" ON "course_layouts" USING btree ("user_id","course_card_id");--> statement-breakpoint
CREATE UNIQUE INDEX "game_plans_user_id_round_id_index" ON "game_plans" USING btree ("user_id","round_id");--> statement-breakpoint
CREATE INDEX "tournaments_user_id_index" ON "tournaments" USING btree ("user_id");