CREATE TYPE "public"."category" AS ENUM('putting', 'shortGame', 'approach', 'teeShots', 'mentalGame', 'courseManagement');--> statement-breakpoint
CREATE TYPE "public"."fault_code" AS ENUM('earlyExtension', 'lossOfPosture', 'sway', 'reverseSpineAngle', 'hangingBack', 'quickTempo', 'overTheTop', 'slice', 'hook', 'skiedDrive', 'shortDrives', 'fatShot', 'thinShot', 'shank', 'pull', 'push', 'approachDistance', 'fatChip', 'thinChip', 'chipDistance', 'bunkerPlay', 'puttingPace', 'shortPutts', 'greenReading', 'nerves', 'lostFocus', 'frustration', 'clubSelection', 'riskyTargets', 'recoveryPlay');--> statement-breakpoint
CREATE TYPE "public"."history_entry_type" AS ENUM('voice', 'painPoint', 'lessonNote', 'swing');--> statement-breakpoint
CREATE TYPE "public"."membership_plan" AS ENUM('monthly', 'annual');--> statement-breakpoint
CREATE TYPE "public"."body_area" AS ENUM('neck', 'shoulder', 'elbow', 'wrist', 'back', 'hip', 'knee', 'ankle');--> statement-breakpoint
CREATE TYPE "public"."coach_style" AS ENUM('loose', 'analytical', 'edgy', 'encouraging');--> statement-breakpoint
CREATE TYPE "public"."distance_unit" AS ENUM('yards', 'meters');--> statement-breakpoint
CREATE TYPE "public"."handedness" AS ENUM('right', 'left');--> statement-breakpoint
CREATE TYPE "public"."level" AS ENUM('beginner', 'casual', 'regular', 'competitive');--> statement-breakpoint
CREATE TYPE "public"."practice_location" AS ENUM('backyard', 'indoor', 'range', 'puttingGreen', 'shortGameArea', 'course');--> statement-breakpoint
CREATE TYPE "public"."fairway_result" AS ENUM('left', 'hit', 'right');--> statement-breakpoint
CREATE TYPE "public"."invite_status" AS ENUM('invited', 'accepted', 'declined');--> statement-breakpoint
CREATE TYPE "public"."player_status" AS ENUM('live', 'finished', 'abandoned');--> statement-breakpoint
CREATE TYPE "public"."mutation_status" AS ENUM('applied', 'rejected', 'failed');--> statement-breakpoint
CREATE TYPE "public"."rejection_code" AS ENUM('invalid', 'forbidden', 'notFound', 'conflict', 'membershipRequired', 'serverError');--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "history_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "history_entry_type" NOT NULL,
	"text" text NOT NULL,
	"categories" "category"[] NOT NULL,
	"fault_codes" "fault_code"[] NOT NULL,
	"absent_fault_codes" "fault_code"[] NOT NULL,
	"media_key" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"plan" "membership_plan" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "limitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"area" "body_area" NOT NULL,
	"severity" smallint NOT NULL,
	"started_on" date NOT NULL,
	"ended_on" date,
	CONSTRAINT "severity_range" CHECK ("limitations"."severity" between 1 and 3)
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"level" "level" NOT NULL,
	"handedness" "handedness" NOT NULL,
	"coach_style" "coach_style" NOT NULL,
	"distance_unit" "distance_unit" NOT NULL,
	"practice_minutes" smallint NOT NULL,
	"practice_location" "practice_location" NOT NULL,
	"declared_handicap_index" numeric(3, 1),
	"has_ai_consent" boolean,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "practice_minutes_range" CHECK ("profiles"."practice_minutes" between 10 and 120)
);
--> statement-breakpoint
CREATE TABLE "hole_scores" (
	"round_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	"play_order_index" smallint NOT NULL,
	"strokes" smallint,
	"is_picked_up" boolean NOT NULL,
	"putts" smallint,
	"penalties" smallint,
	"fairway" "fairway_result",
	"green_in_regulation" boolean,
	"up_and_down" boolean,
	"sand_save" boolean,
	"field_edits" jsonb NOT NULL,
	CONSTRAINT "hole_scores_round_id_player_id_play_order_index_pk" PRIMARY KEY("round_id","player_id","play_order_index"),
	CONSTRAINT "play_order_index_range" CHECK ("hole_scores"."play_order_index" between 0 and 17),
	CONSTRAINT "strokes_range" CHECK ("hole_scores"."strokes" between 1 and 15),
	CONSTRAINT "putts_range" CHECK ("hole_scores"."putts" between 0 and 10),
	CONSTRAINT "stats_fit_strokes" CHECK (coalesce("hole_scores"."putts", 0) + coalesce("hole_scores"."penalties", 0) < "hole_scores"."strokes")
);
--> statement-breakpoint
CREATE TABLE "round_players" (
	"round_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"player_index" smallint NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"invite_status" "invite_status" NOT NULL,
	"tee_set_id" uuid NOT NULL,
	"handicap_index" numeric(3, 1),
	"status" "player_status" NOT NULL,
	"finished_at" timestamp with time zone,
	"total_strokes" smallint,
	CONSTRAINT "round_players_round_id_id_pk" PRIMARY KEY("round_id","id")
);
--> statement-breakpoint
CREATE TABLE "rounds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"course_card_id" uuid,
	"course" jsonb NOT NULL,
	"played_on" date NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"play_order" smallint[] NOT NULL,
	"games" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_changes" (
	"user_id" uuid NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"is_removed" boolean NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "document_changes_user_id_entity_type_entity_id_pk" PRIMARY KEY("user_id","entity_type","entity_id")
);
--> statement-breakpoint
CREATE TABLE "mutation_results" (
	"user_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	"status" "mutation_status" NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"rejection_code" "rejection_code",
	"rejection_message" text,
	CONSTRAINT "mutation_results_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "user_versions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_entries" ADD CONSTRAINT "history_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "limitations" ADD CONSTRAINT "limitations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hole_scores" ADD CONSTRAINT "hole_scores_round_id_player_id_round_players_round_id_id_fk" FOREIGN KEY ("round_id","player_id") REFERENCES "public"."round_players"("round_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_players" ADD CONSTRAINT "round_players_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_players" ADD CONSTRAINT "round_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_changes" ADD CONSTRAINT "document_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_versions" ADD CONSTRAINT "user_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "history_entries_user_id_index" ON "history_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "limitations_user_id_index" ON "limitations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "round_players_user_id_index" ON "round_players" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rounds_owner_id_index" ON "rounds" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "document_changes_user_id_version_index" ON "document_changes" USING btree ("user_id","version");