ALTER TABLE "users" ALTER COLUMN "revision" SET DATA TYPE bigint;--> statement-breakpoint
ALTER TABLE "bank_state" ALTER COLUMN "revision" SET DATA TYPE bigint;--> statement-breakpoint
ALTER TABLE "practice_sets" ALTER COLUMN "revision" SET DATA TYPE bigint;