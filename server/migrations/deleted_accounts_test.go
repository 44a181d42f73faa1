package migrations

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestStoredAccountWithAnOpenRequestIsNotMarkedAsDeleted(t *testing.T) {
	database := openDatabaseAtVersion(t, 4)
	_, err := database.ExecContext(t.Context(), `
		WITH account AS (
			INSERT INTO users VALUES (gen_random_uuid(), 'jana@example.com', true, NULL, 'Jana Krüger', 'Weber Bau GmbH',
				'qualified_person', 'de', true, true, 2, true, true, true, now()) RETURNING id
		)
		INSERT INTO deletion_requests SELECT gen_random_uuid(), id, now(), now(), 'open' FROM account`)
	require.NoError(t, err)

	require.NoError(t, Apply(t.Context(), database))

	require.Equal(t, "open", selectText(t, database, "SELECT status FROM deletion_requests"))
	require.Equal(t, "0", selectText(t, database, "SELECT count(*) FROM deleted_accounts"))
}
