-- +goose Up
ALTER TABLE sync_epochs ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();

CREATE TABLE sign_in_codes (
  code_hash bytea PRIMARY KEY,
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- An invitation ends with its inviter's membership.
CREATE TABLE invitations (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL,
  inviter_id uuid NOT NULL,
  email text NOT NULL CHECK (char_length(email) BETWEEN 3 AND 254),
  role member_role NOT NULL,
  code_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  UNIQUE (site_id, email),
  FOREIGN KEY (site_id, inviter_id) REFERENCES site_members ON DELETE CASCADE
);

-- A completed request stays, without its user, as the proof of the deletion.
CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY,
  user_id uuid UNIQUE REFERENCES users,
  requested_at timestamptz NOT NULL,
  scheduled_for timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'done')),
  CONSTRAINT deletion_requests_open_has_user CHECK ((status = 'open') = (user_id IS NOT NULL))
);
CREATE TRIGGER notify_change AFTER INSERT OR DELETE ON deletion_requests
  FOR EACH ROW EXECUTE FUNCTION notify_user_change('user_id');

-- content may hold a code, so a row is deleted once it is sent or expired.
CREATE TABLE queued_mails (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  recipient text NOT NULL,
  language text NOT NULL CHECK (language IN ('de', 'en')),
  content json NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON queued_mails (next_attempt_at);

CREATE TABLE rate_counters (
  key_hash text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
