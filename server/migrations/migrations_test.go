package migrations

import (
	"context"
	"database/sql"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"standfest/server/dev/devdatabase"
)

// openDatabaseAtVersion returns a database that lasts for one test, with the migrations up to version applied.
func openDatabaseAtVersion(t *testing.T, version int64) *sql.DB {
	t.Helper()
	databaseURL, err := devdatabase.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdatabase.Drop(context.Background(), databaseURL)) })
	database, err := sql.Open("pgx", databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })

	provider, err := goose.NewProvider(goose.DialectPostgres, database, files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), version)
	require.NoError(t, err)
	return database
}

func selectText(t *testing.T, database *sql.DB, query string) string {
	t.Helper()
	var text string
	require.NoError(t, database.QueryRowContext(t.Context(), query).Scan(&text))
	return text
}
