CREATE TYPE "public"."renewal_status" AS ENUM('renewing', 'canceled', 'billingIssue', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."store_name" AS ENUM('appStore', 'googlePlay');--> statement-breakpoint
CREATE TABLE "account_deletions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"requested_at" timestamp with time zone NOT NULL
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
ALTER TABLE "memberships" ADD COLUMN "renewal_status" "renewal_status" DEFAULT 'renewing' NOT NULL;--> statement-breakpoint
ALTER TABLE "account_deletions" ADD CONSTRAINT "account_deletions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_expires_at_index" ON "subscriptions" USING btree ("expires_at");