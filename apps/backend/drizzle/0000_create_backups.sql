CREATE TABLE "backups" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"owner_hash" text,
	"revision" text NOT NULL,
	"encrypted_backup" "bytea" NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL
);
