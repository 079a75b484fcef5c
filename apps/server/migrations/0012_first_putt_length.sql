CREATE TYPE "public"."putt_length" AS ENUM('short', 'medium', 'long', 'lag');--> statement-breakpoint
ALTER TABLE "hole_scores" ADD COLUMN "first_putt_length" "putt_length";