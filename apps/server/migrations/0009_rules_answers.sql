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
ALTER TABLE "rules_answers" ADD CONSTRAINT "rules_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rules_answers_user_id_index" ON "rules_answers" USING btree ("user_id");