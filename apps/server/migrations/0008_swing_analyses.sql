CREATE TYPE "public"."swing_analysis_stage" AS ENUM('finding', 'measuring', 'rendering');--> statement-breakpoint
CREATE TYPE "public"."swing_club" AS ENUM('driver', 'wood', 'hybrid', 'longIron', 'midIron', 'shortIron', 'wedge');--> statement-breakpoint
CREATE TYPE "public"."swing_failure_code" AS ENUM('notVideo', 'damagedVideo', 'clipTooLong', 'clipTooLarge', 'noGolfer', 'noSwing', 'serverError');--> statement-breakpoint
CREATE TYPE "public"."swing_status" AS ENUM('uploading', 'analyzing', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."swing_view" AS ENUM('faceOn', 'downTheLine');--> statement-breakpoint
CREATE TABLE "swing_analyses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"video_key" uuid NOT NULL,
	"view" "swing_view" NOT NULL,
	"club" "swing_club" NOT NULL,
	"handedness" "handedness" NOT NULL,
	"status" "swing_status" NOT NULL,
	"stage" "swing_analysis_stage",
	"failure_code" "swing_failure_code",
	"result" jsonb,
	"playback" jsonb,
	"drill_ids" text[] NOT NULL,
	"opinion" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "swing_analyses_video_key" UNIQUE("user_id","video_key"),
	CONSTRAINT "swing_analyses_result" CHECK (("swing_analyses"."status" = 'done') = ("swing_analyses"."result" is not null)),
	CONSTRAINT "swing_analyses_failure_code" CHECK (("swing_analyses"."status" = 'failed') = ("swing_analyses"."failure_code" is not null))
);
--> statement-breakpoint
ALTER TABLE "swing_analyses" ADD CONSTRAINT "swing_analyses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;