-- +goose Up
CREATE TYPE member_role AS ENUM ('foreman', 'site_manager', 'qualified_person');
CREATE TYPE inspection_kind AS ENUM ('daily', 'qualified');
CREATE TYPE inspection_result AS ENUM ('ok', 'defects', 'released', 'conditional', 'not_released');
CREATE TYPE inspection_reason AS ENUM ('initial', 'recurring', 'after_repair', 'after_modification', 'after_event');
CREATE TYPE defect_color AS ENUM ('green', 'yellow', 'red');
CREATE TYPE defect_status AS ENUM ('open', 'closed');
CREATE TYPE photo_kind AS ENUM ('evidence', 'original', 'proof');
CREATE TYPE upload_state AS ENUM ('pending', 'uploaded', 'deleted');
CREATE TYPE width_class AS ENUM ('W06', 'W09', 'W12', 'W15', 'W18', 'W21', 'W24');

-- PostgreSQL parses a table's CHECK constraints for every statement, and a domain's only once. Every push updates sites.
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN weekdays AS jsonb CHECK (VALUE <@ '[1,2,3,4,5,6,7]' AND VALUE <> '[]');
CREATE DOMAIN federal_state AS text CHECK (char_length(VALUE) = 2);
CREATE DOMAIN scaffold_class AS smallint CHECK (VALUE BETWEEN 1 AND 6);
CREATE DOMAIN short_text AS text CHECK (char_length(VALUE) BETWEEN 1 AND 200);
CREATE DOMAIN long_text AS text CHECK (char_length(VALUE) BETWEEN 1 AND 4000);

-- One row. A new epoch invalidates every sync cursor.
CREATE TABLE sync_epochs (
  singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epochs DEFAULT VALUES;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (char_length(email) BETWEEN 3 AND 254),
  email_verified boolean NOT NULL,
  password_hash text,
  name short_text NOT NULL,
  company short_text NOT NULL,
  role member_role NOT NULL,
  language text NOT NULL CHECK (language IN ('de', 'en')),
  notify_weekly boolean NOT NULL,
  notify_before_expiry boolean NOT NULL,
  notify_lead_days smallint NOT NULL CHECK (notify_lead_days BETWEEN 1 AND 7),
  notify_due boolean NOT NULL,
  notify_overdue boolean NOT NULL,
  notify_block_mail boolean NOT NULL,
  created_at timestamptz NOT NULL
);

-- Revoking a session deletes its row.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  from_sign_in_code boolean NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE push_receipts (
  client_id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  request_hash bytea NOT NULL
);
CREATE INDEX ON push_receipts (user_id);

-- sync_version counts the writes to a site. In every table, version is the sync_version of the row's last change.
CREATE TABLE sites (
  id uuid PRIMARY KEY,
  name short_text NOT NULL,
  address short_text,
  lat latitude,
  lng longitude,
  working_weekdays weekdays NOT NULL,
  federal_state federal_state,
  owner_id uuid NOT NULL REFERENCES users,
  archived_at timestamptz,
  created_at timestamptz NOT NULL,
  sync_version bigint NOT NULL,
  version bigint NOT NULL CHECK (version <= sync_version)
) WITH (fillfactor = 50);
CREATE INDEX ON sites (owner_id);

CREATE TABLE site_members (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  role member_role NOT NULL,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (site_id, user_id)
);
CREATE INDEX ON site_members (user_id);
ALTER TABLE sites ADD CONSTRAINT sites_owner_is_member FOREIGN KEY (id, owner_id)
  REFERENCES site_members (site_id, user_id) DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE checklist_templates (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  kind inspection_kind NOT NULL,
  items jsonb NOT NULL CHECK (kind <> 'daily' OR jsonb_array_length(items) BETWEEN 8 AND 12),
  UNIQUE (site_id, kind)
);

CREATE TABLE scaffolds (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  label short_text NOT NULL,
  scaffold_class scaffold_class NOT NULL,
  load_kn_m2 double precision CHECK (load_kn_m2 > 0 AND load_kn_m2 <= (ARRAY[0.75, 1.5, 2, 3, 4.5, 6])[scaffold_class]),
  width_class width_class,
  scaffold_type short_text,
  location_text text NOT NULL CHECK (char_length(location_text) <= 200),
  erector short_text,
  erector_address short_text,
  erector_phone short_text,
  usage_restrictions long_text,
  erected_on date NOT NULL,
  dismantled_on date,
  state text NOT NULL CHECK (state IN ('erected_not_released', 'released', 'blocked', 'dismantled')),
  valid_until date CHECK (state <> 'released' OR valid_until IS NOT NULL),
  updated_at timestamptz NOT NULL,
  version bigint NOT NULL,
  UNIQUE (id, site_id)
);
CREATE INDEX ON scaffolds (site_id, version);

-- answers and acknowledged_block_ids are json, not jsonb, so that a pull copies their text without re-encoding it.
CREATE TABLE inspections (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL,
  scaffold_id uuid NOT NULL,
  kind inspection_kind NOT NULL,
  performed_at timestamptz NOT NULL,
  performed_on date NOT NULL,
  scaffold_label short_text NOT NULL,
  scaffold_class scaffold_class NOT NULL,
  load_kn_m2 double precision,
  width_class width_class,
  answers json NOT NULL,
  result inspection_result NOT NULL,
  reason inspection_reason,
  next_deadline date,
  remarks long_text,
  signature_name short_text,
  lat latitude,
  lng longitude,
  acknowledged_block_ids json NOT NULL,
  inspector_id uuid REFERENCES users,
  inspector_name text NOT NULL,
  inspector_company text NOT NULL,
  received_at timestamptz NOT NULL CHECK (performed_at <= received_at),
  version bigint NOT NULL,
  FOREIGN KEY (scaffold_id, site_id) REFERENCES scaffolds (id, site_id) ON DELETE CASCADE,
  CONSTRAINT inspections_result_matches_kind CHECK ((kind = 'daily') = (result IN ('ok', 'defects'))),
  CONSTRAINT inspections_release_has_deadline CHECK ((result IN ('released', 'conditional')) = (next_deadline IS NOT NULL)),
  CONSTRAINT inspections_qualified_is_signed CHECK (kind = 'daily' OR (signature_name IS NOT NULL AND reason IS NOT NULL))
);
CREATE INDEX ON inspections (site_id, version);
CREATE INDEX ON inspections (scaffold_id, kind, performed_at);
CREATE INDEX ON inspections (inspector_id);

-- inspection_id is no foreign key: the check may arrive later or never.
CREATE TABLE defects (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL,
  scaffold_id uuid NOT NULL,
  inspection_id uuid,
  description long_text NOT NULL,
  color defect_color NOT NULL,
  due_on date CHECK ((color = 'yellow') = (due_on IS NOT NULL)),
  status defect_status NOT NULL,
  reporter_id uuid REFERENCES users,
  reporter_name text NOT NULL,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  closed_remark long_text,
  closer_id uuid REFERENCES users,
  closer_name short_text,
  closed_at timestamptz,
  version bigint NOT NULL,
  FOREIGN KEY (scaffold_id, site_id) REFERENCES scaffolds (id, site_id) ON DELETE CASCADE,
  CONSTRAINT defects_closing_is_complete
    CHECK (num_nonnulls(closed_remark, closer_name, closed_at) = CASE status WHEN 'closed' THEN 3 ELSE 0 END)
);
CREATE INDEX ON defects (site_id, version);
CREATE INDEX ON defects (scaffold_id, color);
CREATE INDEX ON defects (reporter_id);
CREATE INDEX ON defects (closer_id);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  defect_id uuid NOT NULL REFERENCES defects ON DELETE CASCADE,
  position integer NOT NULL,
  kind photo_kind NOT NULL,
  taken_at timestamptz NOT NULL,
  original_photo_id uuid,
  author_id uuid REFERENCES users,
  upload_state upload_state NOT NULL,
  object_key text UNIQUE,
  sha256 text,
  UNIQUE (defect_id, position),
  CONSTRAINT photos_upload_is_complete
    CHECK (num_nonnulls(object_key, sha256) = CASE upload_state WHEN 'uploaded' THEN 2 ELSE 0 END)
);
CREATE INDEX ON photos (author_id);

CREATE TABLE scaffold_events (
  id uuid PRIMARY KEY,
  site_id uuid NOT NULL,
  scaffold_id uuid NOT NULL,
  kind text NOT NULL
    CHECK (kind IN ('storm', 'accident', 'modification', 'extended_idle_period', 'manual_block', 'unused_today')),
  note long_text CHECK (kind <> 'manual_block' OR note IS NOT NULL),
  occurred_on date NOT NULL,
  reporter_id uuid REFERENCES users,
  reporter_name text NOT NULL,
  reported_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  version bigint NOT NULL,
  FOREIGN KEY (scaffold_id, site_id) REFERENCES scaffolds (id, site_id) ON DELETE CASCADE
);
CREATE INDEX ON scaffold_events (site_id, version);
CREATE INDEX ON scaffold_events (scaffold_id);
CREATE INDEX ON scaffold_events (reporter_id);

-- Account deletion is the one exception to immutability: it sets all columns named in the trigger's arguments to NULL
-- under a new version, and it deletes a site without other members together with its records.
-- +goose StatementBegin
CREATE FUNCTION enforce_immutability() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' THEN
    IF NOT EXISTS (SELECT FROM sites WHERE id = OLD.site_id) THEN
      RETURN OLD;
    END IF;
  ELSIF TG_OP = 'UPDATE' THEN
    IF to_jsonb(NEW) - TG_ARGV - 'version' = to_jsonb(OLD) - TG_ARGV - 'version'
      AND NOT jsonb_strip_nulls(to_jsonb(NEW)) ?| TG_ARGV THEN
      RETURN NEW;
    END IF;
  END IF;
  RAISE integrity_constraint_violation USING MESSAGE = format('%s on %s: the rows are immutable', TG_OP, TG_TABLE_NAME);
END $$;
-- +goose StatementEnd
CREATE TRIGGER immutable_rows BEFORE UPDATE OR DELETE ON inspections
  FOR EACH ROW EXECUTE FUNCTION enforce_immutability('inspector_id', 'lat', 'lng');
CREATE TRIGGER immutable_rows BEFORE UPDATE OR DELETE ON scaffold_events
  FOR EACH ROW EXECUTE FUNCTION enforce_immutability('reporter_id');
CREATE TRIGGER immutable_table BEFORE TRUNCATE ON inspections EXECUTE FUNCTION enforce_immutability();
CREATE TRIGGER immutable_table BEFORE TRUNCATE ON scaffold_events EXECUTE FUNCTION enforce_immutability();

-- Tells every server instance that a user's profile, memberships or sessions changed. The argument names the user id column.
-- +goose StatementBegin
CREATE FUNCTION notify_user_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('user_changes', coalesce(to_jsonb(NEW), to_jsonb(OLD)) ->> TG_ARGV[0]);
  RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER notify_change AFTER UPDATE ON users FOR EACH ROW EXECUTE FUNCTION notify_user_change('id');
CREATE TRIGGER notify_change AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION notify_user_change('user_id');
CREATE TRIGGER notify_change AFTER DELETE ON site_members FOR EACH ROW EXECUTE FUNCTION notify_user_change('user_id');

-- Each *_documents view has the fields of the OpenAPI schema of that name. Replies and pulls send row_to_json of it.
-- version and position only select and order rows; clients ignore them.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text LANGUAGE sql STABLE
  RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE VIEW site_documents AS
SELECT id, name, address, lat, lng, working_weekdays, federal_state, owner_id,
  archived_at IS NOT NULL AS archived, format_instant(archived_at) AS archived_at,
  format_instant(created_at) AS created_at,
  (SELECT items FROM checklist_templates t WHERE t.site_id = sites.id AND t.kind = 'daily') AS daily_template,
  (SELECT json_agg(json_build_object('user_id', u.id, 'name', u.name, 'company', u.company, 'role', m.role,
      'joined_at', format_instant(m.joined_at)) ORDER BY m.joined_at, u.id)
    FROM site_members m JOIN users u ON u.id = m.user_id WHERE m.site_id = sites.id) AS members
FROM sites;

CREATE VIEW photo_documents AS
SELECT id, defect_id, kind, format_instant(taken_at) AS taken_at, original_photo_id, upload_state, object_key, sha256,
  position
FROM photos;

CREATE VIEW scaffold_documents AS
SELECT id, site_id, label, scaffold_class, load_kn_m2, width_class, scaffold_type, location_text, erector,
  erector_address, erector_phone, usage_restrictions, erected_on, dismantled_on, state, valid_until,
  format_instant(updated_at) AS updated_at, version
FROM scaffolds;

CREATE VIEW inspection_documents AS
SELECT id, site_id, scaffold_id, kind, format_instant(performed_at) AS performed_at, performed_on, scaffold_label,
  json_build_object('scaffold_class', scaffold_class, 'load_kn_m2', load_kn_m2, 'width_class', width_class) AS configuration,
  answers, result, reason, next_deadline, remarks, signature_name, lat, lng, acknowledged_block_ids, inspector_id,
  inspector_name, inspector_company, format_instant(received_at) AS received_at, version
FROM inspections;

CREATE VIEW defect_documents AS
SELECT id, site_id, scaffold_id, inspection_id, description, color, due_on, status, reporter_name,
  format_instant(created_at) AS created_at, format_instant(received_at) AS received_at, closed_remark, closer_name,
  format_instant(closed_at) AS closed_at,
  (SELECT coalesce(json_agg(p ORDER BY p.position), '[]') FROM photo_documents p WHERE p.defect_id = defects.id) AS photos,
  version
FROM defects;

CREATE VIEW event_documents AS
SELECT id, site_id, scaffold_id, kind, note, occurred_on, reporter_name, format_instant(reported_at) AS reported_at,
  format_instant(received_at) AS received_at, version
FROM scaffold_events;
