-- +goose Up
-- Each element is {changed_on, previous}: a date, and the values that applied until the day before it. Oldest first.
ALTER TABLE sites ADD COLUMN rule_changes jsonb NOT NULL DEFAULT '[]';
ALTER TABLE scaffolds ADD COLUMN configuration_changes jsonb NOT NULL DEFAULT '[]';

-- A site's current archiving is the only stored edit with a date. The version stays: a phone derives the same element.
UPDATE sites SET rule_changes = jsonb_build_array(jsonb_build_object(
  'changed_on', (archived_at AT TIME ZONE 'Europe/Berlin')::date,
  'previous', jsonb_build_object('working_weekdays', working_weekdays, 'federal_state', federal_state, 'archived', false)))
WHERE archived_at IS NOT NULL;

CREATE OR REPLACE VIEW site_documents AS
SELECT id, name, address, lat, lng, working_weekdays, federal_state, owner_id,
  archived_at IS NOT NULL AS archived, format_instant(archived_at) AS archived_at,
  format_instant(created_at) AS created_at,
  (SELECT items FROM checklist_templates t WHERE t.site_id = sites.id AND t.kind = 'daily') AS daily_template,
  (SELECT json_agg(json_build_object('user_id', u.id, 'name', u.name, 'company', u.company, 'role', m.role,
      'joined_at', format_instant(m.joined_at)) ORDER BY m.joined_at, u.id)
    FROM site_members m JOIN users u ON u.id = m.user_id WHERE m.site_id = sites.id) AS members,
  rule_changes
FROM sites;

CREATE OR REPLACE VIEW scaffold_documents AS
SELECT id, site_id, label, scaffold_class, load_kn_m2, width_class, scaffold_type, location_text, erector,
  erector_address, erector_phone, usage_restrictions, erected_on, dismantled_on, state, valid_until,
  format_instant(updated_at) AS updated_at, version, configuration_changes
FROM scaffolds;
