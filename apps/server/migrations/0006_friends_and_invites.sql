CREATE TYPE "public"."custom_base" AS ENUM('none', 'strokePlay', 'stableford', 'skins');--> statement-breakpoint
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
CREATE TABLE "rule_sets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"base" "custom_base" NOT NULL,
	"items" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "friend_codes" ADD CONSTRAINT "friend_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_first_user_id_users_id_fk" FOREIGN KEY ("first_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_second_user_id_users_id_fk" FOREIGN KEY ("second_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_invites" ADD CONSTRAINT "round_invites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rule_sets" ADD CONSTRAINT "rule_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "friendships_second_user_id_index" ON "friendships" USING btree ("second_user_id");--> statement-breakpoint
CREATE INDEX "round_invites_user_id_index" ON "round_invites" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rule_sets_user_id_index" ON "rule_sets" USING btree ("user_id");