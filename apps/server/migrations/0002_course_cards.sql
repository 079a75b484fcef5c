CREATE TYPE "public"."review_state" AS ENUM('draft', 'pending', 'approved', 'needsChanges');--> statement-breakpoint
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
ALTER TABLE "course_cards" ADD CONSTRAINT "course_cards_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_cards" ADD CONSTRAINT "course_cards_library_course_id_library_courses_id_fk" FOREIGN KEY ("library_course_id") REFERENCES "public"."library_courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "course_cards_owner_id_index" ON "course_cards" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "course_cards_review_state_submitted_at_index" ON "course_cards" USING btree ("review_state","submitted_at");--> statement-breakpoint
CREATE INDEX "library_courses_latitude_index" ON "library_courses" USING btree ("latitude");