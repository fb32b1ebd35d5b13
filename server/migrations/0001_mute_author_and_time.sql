ALTER TABLE "user_mutes" ADD COLUMN "muted_by" uuid;--> statement-breakpoint
ALTER TABLE "user_mutes" ADD COLUMN "muted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "user_mutes" ADD CONSTRAINT "user_mutes_muted_by_users_id_fk" FOREIGN KEY ("muted_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "user_mutes_muted_by_index" ON "user_mutes" USING btree ("muted_by");