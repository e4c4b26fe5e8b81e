CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"family_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"family_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_hash" text NOT NULL,
	"previous_refresh_hash" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"display_name" text NOT NULL,
	"subscription_expires_at" timestamp with time zone,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "bank_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "figure_drawings" (
	"source_hash" text PRIMARY KEY NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"light" text NOT NULL,
	"dark" text NOT NULL,
	"on_card" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "figure_files" (
	"hash" text PRIMARY KEY NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passages" (
	"id" text PRIMARY KEY NOT NULL,
	"section" text NOT NULL,
	"body" text NOT NULL,
	"figures" jsonb NOT NULL,
	"math" jsonb NOT NULL,
	"version" integer NOT NULL,
	"content_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "question_versions" (
	"question_id" text NOT NULL,
	"version" integer NOT NULL,
	"choices" jsonb NOT NULL,
	"correct_index" integer NOT NULL,
	CONSTRAINT "question_versions_question_id_version_pk" PRIMARY KEY("question_id","version")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" text PRIMARY KEY NOT NULL,
	"section" text NOT NULL,
	"topic" text NOT NULL,
	"passage_id" text,
	"stem" text NOT NULL,
	"choices" jsonb NOT NULL,
	"correct_index" integer NOT NULL,
	"explanation" jsonb NOT NULL,
	"figures" jsonb NOT NULL,
	"math" jsonb NOT NULL,
	"reasoning_skill" integer NOT NULL,
	"base_seconds" integer NOT NULL,
	"version" integer NOT NULL,
	"key_corrected_in" integer,
	"retired" boolean DEFAULT false NOT NULL,
	"position" integer NOT NULL,
	"position_in_passage" integer NOT NULL,
	"content_hash" text NOT NULL,
	"source_file" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "peer_counts" (
	"question_id" text PRIMARY KEY NOT NULL,
	"correct" integer NOT NULL,
	"picks" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "score_spreads" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "score_spreads_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"excess" double precision NOT NULL,
	"room" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "highlights" (
	"user_id" uuid NOT NULL,
	"set_id" text NOT NULL,
	"id" text NOT NULL,
	"target_id" text NOT NULL,
	"start" integer NOT NULL,
	"end" integer NOT NULL,
	"color" text NOT NULL,
	"quote" text NOT NULL,
	"before" text NOT NULL,
	"after" text NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "highlights_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "highlights_user_id_set_id_id_pk" PRIMARY KEY("user_id","set_id","id")
);
--> statement-breakpoint
CREATE TABLE "practice_sets" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"question_ids" jsonb NOT NULL,
	"mode" text NOT NULL,
	"timing" text NOT NULL,
	"status" text NOT NULL,
	"time_limit_sec" integer,
	"elapsed_sec" integer NOT NULL,
	"current_index" integer NOT NULL,
	"created_on" text NOT NULL,
	"created_at" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"completed_at" bigint,
	"deleted" boolean NOT NULL,
	"stamps" jsonb NOT NULL,
	"erased_highlight_ids" jsonb NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "practice_sets_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "reports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"question_id" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "responses" (
	"user_id" uuid NOT NULL,
	"set_id" text NOT NULL,
	"question_id" text NOT NULL,
	"chosen_index" integer,
	"is_correct" boolean,
	"question_version" integer NOT NULL,
	"answered_version" integer NOT NULL,
	"updated_at" bigint NOT NULL,
	"picks" jsonb NOT NULL,
	"revealed_at" bigint,
	"flagged" boolean NOT NULL,
	"flagged_at" bigint NOT NULL,
	"struck" jsonb NOT NULL,
	"struck_at" bigint NOT NULL,
	"time_spent_sec" integer NOT NULL,
	CONSTRAINT "responses_user_id_set_id_question_id_pk" PRIMARY KEY("user_id","set_id","question_id")
);
--> statement-breakpoint
CREATE TABLE "writers" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"client_seq" integer NOT NULL,
	CONSTRAINT "writers_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "tutor_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"arrival" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"question_id" text,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"math" json NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tutor_usage" (
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"used" integer NOT NULL,
	CONSTRAINT "tutor_usage_user_id_day_pk" PRIMARY KEY("user_id","day")
);
--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_family_hash_sessions_family_hash_fk" FOREIGN KEY ("family_hash") REFERENCES "public"."sessions"("family_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_versions" ADD CONSTRAINT "question_versions_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_passage_id_passages_id_fk" FOREIGN KEY ("passage_id") REFERENCES "public"."passages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "score_spreads" ADD CONSTRAINT "score_spreads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "highlights" ADD CONSTRAINT "highlights_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_sets" ADD CONSTRAINT "practice_sets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "responses" ADD CONSTRAINT "responses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "writers" ADD CONSTRAINT "writers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tutor_messages" ADD CONSTRAINT "tutor_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tutor_usage" ADD CONSTRAINT "tutor_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passkeys_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "session_tokens_family" ON "session_tokens" USING btree ("family_hash");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "questions_passage" ON "questions" USING btree ("passage_id");--> statement-breakpoint
CREATE INDEX "score_spreads_user" ON "score_spreads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "practice_sets_revision" ON "practice_sets" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "reports_user" ON "reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "responses_question" ON "responses" USING btree ("user_id","question_id");--> statement-breakpoint
CREATE INDEX "tutor_messages_thread" ON "tutor_messages" USING btree ("user_id","question_id","arrival");