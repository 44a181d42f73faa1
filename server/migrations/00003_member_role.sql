-- +goose Up
-- A VOLATILE function takes a new snapshot. Called from the statement that locks a site, it sees a removal or role change
-- that committed while the lock was awaited, which a subquery would miss.
-- +goose StatementBegin
CREATE FUNCTION find_member_role(site uuid, member uuid) RETURNS member_role LANGUAGE plpgsql VOLATILE AS $$
BEGIN
  RETURN (SELECT role FROM site_members WHERE site_id = site AND user_id = member);
END $$;
-- +goose StatementEnd
