CREATE TABLE "push_tokens" (
	"push_token" text PRIMARY KEY NOT NULL,
	"session_token_hash" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_token_hash_sessions_token_hash_fk" FOREIGN KEY ("session_token_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "push_tokens_session_token_hash_index" ON "push_tokens" USING btree ("session_token_hash");