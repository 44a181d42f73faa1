package migrations

import (
	"database/sql"
	"testing"

	"github.com/stretchr/testify/require"
)

// migrateSiteFromVersion3 stores a site with one scaffold in the schema without changes, and applies the later migrations.
func migrateSiteFromVersion3(t *testing.T, archivedAt any) *sql.DB {
	t.Helper()
	database := openDatabaseAtVersion(t, 3)
	_, err := database.ExecContext(t.Context(), `
		WITH owner AS (
			INSERT INTO users VALUES (gen_random_uuid(), 'jana@example.com', true, NULL, 'Jana Krüger', 'Weber Bau GmbH',
				'qualified_person', 'de', true, true, 2, true, true, true, now()) RETURNING id
		), site AS (
			INSERT INTO sites (id, name, working_weekdays, federal_state, owner_id, archived_at, created_at, sync_version, version)
			SELECT gen_random_uuid(), 'Kita', '[1,2,3]', 'NW', id, $1, now(), 1, 1 FROM owner RETURNING id, owner_id
		), member AS (
			INSERT INTO site_members SELECT id, owner_id, 'qualified_person', now() FROM site
		)
		INSERT INTO scaffolds (id, site_id, label, scaffold_class, location_text, erected_on, state, updated_at, version)
		SELECT gen_random_uuid(), id, 'Nordfassade', 3, '', '2027-01-04', 'erected_not_released', now(), 1 FROM site`, archivedAt)
	require.NoError(t, err)
	require.NoError(t, Apply(t.Context(), database))
	return database
}

func TestStoredScaffoldHasNoConfigurationChanges(t *testing.T) {
	database := migrateSiteFromVersion3(t, nil)

	require.Equal(t, "[]", selectText(t, database, "SELECT configuration_changes FROM scaffold_documents WHERE label = 'Nordfassade'"))
}

func TestStoredSiteHasNoRuleChanges(t *testing.T) {
	database := migrateSiteFromVersion3(t, nil)

	require.Equal(t, "[]", selectText(t, database, "SELECT rule_changes FROM site_documents WHERE name = 'Kita'"))
}

func TestStoredArchivingBecomesARuleChangeOnItsGermanDate(t *testing.T) {
	database := migrateSiteFromVersion3(t, "2027-01-11T23:30:00Z")

	require.JSONEq(t,
		`[{"changed_on": "2027-01-12", "previous": {"working_weekdays": [1, 2, 3], "federal_state": "NW", "archived": false}}]`,
		selectText(t, database, "SELECT rule_changes FROM site_documents"))
}
