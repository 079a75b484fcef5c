CREATE TYPE "public"."chat_role" AS ENUM('user', 'coach');--> statement-breakpoint
CREATE TYPE "public"."review_state" AS ENUM('draft', 'pending', 'approved', 'needsChanges');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('putting', 'shortGame', 'approach', 'teeShots', 'mentalGame', 'courseManagement');--> statement-breakpoint
CREATE TYPE "public"."fault_code" AS ENUM('earlyExtension', 'lossOfPosture', 'sway', 'reverseSpineAngle', 'hangingBack', 'quickTempo', 'overTheTop', 'slice', 'hook', 'skiedDrive', 'shortDrives', 'fatShot', 'thinShot', 'shank', 'pull', 'push', 'approachDistance', 'fatChip', 'thinChip', 'chipDistance', 'bunkerPlay', 'puttingPace', 'shortPutts', 'greenReading', 'nerves', 'lostFocus', 'frustration', 'clubSelection', 'riskyTargets', 'recoveryPlay');--> statement-breakpoint
CREATE TYPE "public"."history_entry_type" AS ENUM('voice', 'painPoint', 'lessonNote', 'swing');--> statement-breakpoint
CREATE TYPE "public"."challenger_kind" AS ENUM('break100', 'break90', 'break80');--> statement-breakpoint
CREATE TYPE "public"."loop_kind" AS ENUM('starter', 'break100', 'break90', 'break80');--> statement-breakpoint
CREATE TYPE "public"."membership_plan" AS ENUM('monthly', 'annual');--> statement-breakpoint
CREATE TYPE "public"."renewal_status" AS ENUM('renewing', 'canceled', 'billingIssue', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."store_name" AS ENUM('appStore', 'googlePlay');--> statement-breakpoint
CREATE TYPE "public"."plan_source" AS ENUM('chat', 'planner', 'round', 'tournament', 'loop', 'swing');--> statement-breakpoint
CREATE TYPE "public"."plan_status" AS ENUM('planned', 'inProgress', 'done');--> statement-breakpoint
CREATE TYPE "public"."body_area" AS ENUM('neck', 'shoulder', 'elbow', 'wrist', 'back', 'hip', 'knee', 'ankle');--> statement-breakpoint
CREATE TYPE "public"."coach_style" AS ENUM('loose', 'analytical', 'edgy', 'encouraging');--> statement-breakpoint
CREATE TYPE "public"."distance_unit" AS ENUM('yards', 'meters');--> statement-breakpoint
CREATE TYPE "public"."handedness" AS ENUM('right', 'left');--> statement-breakpoint
CREATE TYPE "public"."level" AS ENUM('beginner', 'casual', 'regular', 'competitive');--> statement-breakpoint
CREATE TYPE "public"."practice_location" AS ENUM('backyard', 'indoor', 'range', 'puttingGreen', 'shortGameArea', 'course');--> statement-breakpoint
CREATE TYPE "public"."custom_base" AS ENUM('none', 'strokePlay', 'stableford', 'skins');--> statement-breakpoint
CREATE TYPE "public"."fairway_result" AS ENUM('left', 'hit', 'right');--> statement-breakpoint
CREATE TYPE "public"."invite_status" AS ENUM('invited', 'accepted', 'declined');--> statement-breakpoint
CREATE TYPE "public"."player_status" AS ENUM('live', 'finished', 'abandoned');--> statement-breakpoint
CREATE TYPE "public"."putt_length" AS ENUM('short', 'medium', 'long', 'lag');--> statement-breakpoint
CREATE TYPE "public"."risk_level" AS ENUM('safe', 'balanced', 'bold');--> statement-breakpoint
CREATE TYPE "public"."swing_analysis_stage" AS ENUM('finding', 'measuring', 'rendering');--> statement-breakpoint
CREATE TYPE "public"."swing_club" AS ENUM('driver', 'wood', 'hybrid', 'longIron', 'midIron', 'shortIron', 'wedge');--> statement-breakpoint
CREATE TYPE "public"."swing_failure_code" AS ENUM('notVideo', 'damagedVideo', 'clipTooLong', 'clipTooLarge', 'noGolfer', 'noSwing', 'serverError');--> statement-breakpoint
CREATE TYPE "public"."swing_status" AS ENUM('uploading', 'analyzing', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."swing_view" AS ENUM('faceOn', 'downTheLine');--> statement-breakpoint
CREATE TYPE "public"."mutation_status" AS ENUM('applied', 'rejected', 'failed');--> statement-breakpoint
CREATE TYPE "public"."rejection_code" AS ENUM('invalid', 'forbidden', 'notFound', 'conflict', 'membershipRequired', 'serverError');--> statement-breakpoint
CREATE TYPE "public"."course_feature" AS ENUM('fastGreens', 'slopingGreens', 'smallGreens', 'narrowFairways', 'longHoles', 'deepBunkers', 'thickRough', 'water', 'wind');--> statement-breakpoint
CREATE TABLE "account_deletions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"requested_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "chat_role" NOT NULL,
	"text" text NOT NULL,
	"attachments" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"course" jsonb NOT NULL,
	"town_name" text,
	"photo_keys" text[] NOT NULL,
	"library_course_id" uuid,
	"review_state" "review_state" NOT NULL,
	"submission_id" uuid,
	"submitted_at" timestamp with time zone,
	"review_notes" text,
	"update_dismissed" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "course_cards_submissionId_unique" UNIQUE("submission_id")
);
--> statement-breakpoint
CREATE TABLE "library_courses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"course" jsonb NOT NULL,
	"town_name" text,
	"search_text" text NOT NULL,
	"latitude" double precision,
	"longitude" double precision,
	"approved_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "friend_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "friend_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"first_user_id" uuid NOT NULL,
	"second_user_id" uuid NOT NULL,
	CONSTRAINT "friendships_pair" UNIQUE("first_user_id","second_user_id"),
	CONSTRAINT "user_ids_ascending" CHECK ("friendships"."first_user_id" < "friendships"."second_user_id")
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
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"plan" "membership_plan" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"renewal_status" "renewal_status" DEFAULT 'renewing' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_notifications" (
	"id" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store_name" "store_name" NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" "membership_plan" NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"renewal_status" "renewal_status" NOT NULL,
	"is_acknowledged" boolean NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_store_name_subscription_id_pk" PRIMARY KEY("store_name","subscription_id")
);
--> statement-breakpoint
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
CREATE TABLE "push_tokens" (
	"push_token" text PRIMARY KEY NOT NULL,
	"session_token_hash" text NOT NULL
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
CREATE TABLE "hole_scores" (
	"round_id" uuid NOT NULL,
	"player_id" uuid NOT NULL,
	"play_order_index" smallint NOT NULL,
	"strokes" smallint,
	"is_picked_up" boolean NOT NULL,
	"putts" smallint,
	"first_putt_length" "putt_length",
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
CREATE TABLE "round_invites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"round_id" uuid NOT NULL,
	"summary" jsonb NOT NULL,
	"status" "invite_status" NOT NULL,
	"handicap_index" numeric(3, 1),
	CONSTRAINT "round_invites_invitee" UNIQUE("round_id","user_id")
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
CREATE TABLE "rule_sets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"base" "custom_base" NOT NULL,
	"items" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rules_answers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"chosen_index" smallint NOT NULL,
	"is_correct" boolean NOT NULL,
	"daily_date" date,
	"answered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "chosen_index_range" CHECK ("rules_answers"."chosen_index" between 0 and 2)
);
--> statement-breakpoint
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
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "mutation_results_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "user_versions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL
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
ALTER TABLE "account_deletions" ADD CONSTRAINT "account_deletions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_cards" ADD CONSTRAINT "course_cards_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_cards" ADD CONSTRAINT "course_cards_library_course_id_library_courses_id_fk" FOREIGN KEY ("library_course_id") REFERENCES "public"."library_courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friend_codes" ADD CONSTRAINT "friend_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_first_user_id_users_id_fk" FOREIGN KEY ("first_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_second_user_id_users_id_fk" FOREIGN KEY ("second_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_entries" ADD CONSTRAINT "history_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loops" ADD CONSTRAINT "loops_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stage_attempts" ADD CONSTRAINT "stage_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drill_logs" ADD CONSTRAINT "drill_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_plans" ADD CONSTRAINT "practice_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "limitations" ADD CONSTRAINT "limitations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_reminders" ADD CONSTRAINT "push_reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_settings" ADD CONSTRAINT "reminder_settings_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hole_scores" ADD CONSTRAINT "hole_scores_round_id_player_id_round_players_round_id_id_fk" FOREIGN KEY ("round_id","player_id") REFERENCES "public"."round_players"("round_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_invites" ADD CONSTRAINT "round_invites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_players" ADD CONSTRAINT "round_players_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_players" ADD CONSTRAINT "round_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rule_sets" ADD CONSTRAINT "rule_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rules_answers" ADD CONSTRAINT "rules_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bags" ADD CONSTRAINT "bags_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_layouts" ADD CONSTRAINT "course_layouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_plans" ADD CONSTRAINT "game_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "swing_analyses" ADD CONSTRAINT "swing_analyses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_changes" ADD CONSTRAINT "document_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_versions" ADD CONSTRAINT "user_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournaments" ADD CONSTRAINT "tournaments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "chat_messages_user_id_index" ON "chat_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "course_cards_owner_id_index" ON "course_cards" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "course_cards_review_state_submitted_at_index" ON "course_cards" USING btree ("review_state","submitted_at");--> statement-breakpoint
CREATE INDEX "library_courses_latitude_index" ON "library_courses" USING btree ("latitude");--> statement-breakpoint
CREATE INDEX "friendships_second_user_id_index" ON "friendships" USING btree ("second_user_id");--> statement-breakpoint
CREATE INDEX "history_entries_user_id_index" ON "history_entries" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "stage_attempts_user_id_index" ON "stage_attempts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_expires_at_index" ON "subscriptions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "drill_logs_user_id_index" ON "drill_logs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "practice_plans_user_id_index" ON "practice_plans" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "limitations_user_id_index" ON "limitations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_token_hash_index" ON "push_tokens" USING btree ("session_token_hash");--> statement-breakpoint
CREATE INDEX "push_reminders_due_at_index" ON "push_reminders" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "round_invites_user_id_index" ON "round_invites" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "round_players_user_id_index" ON "round_players" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rounds_owner_id_index" ON "rounds" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "rule_sets_user_id_index" ON "rule_sets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rules_answers_user_id_index" ON "rules_answers" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "course_layouts_user_id_course_card_id_index" ON "course_layouts" USING btree ("user_id","course_card_id");--> statement-breakpoint
CREATE UNIQUE INDEX "game_plans_user_id_round_id_index" ON "game_plans" USING btree ("user_id","round_id");--> statement-breakpoint
CREATE UNIQUE INDEX "document_changes_user_id_version_index" ON "document_changes" USING btree ("user_id","version");--> statement-breakpoint
CREATE INDEX "mutation_results_created_at_index" ON "mutation_results" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "tournaments_user_id_index" ON "tournaments" USING btree ("user_id");