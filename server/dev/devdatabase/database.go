// Package devdatabase creates and drops the databases of the dev entry, the tests and the benchmark.
package devdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const defaultURL = "postgres://postgres@127.0.0.1:5432/standfest_dev?sslmode=disable"

// GetConfiguredURL returns DATABASE_URL, or the address of a local PostgreSQL.
func GetConfiguredURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		// The lock ends with the connection. It keeps two servers that start together from both creating the database.
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
			return err
		}
		lookup, err := connection.Exec(ctx, "SELECT FROM pg_database WHERE datname = $1", name)
		if err != nil || lookup.RowsAffected() > 0 {
			return err
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
		return err
	})
}

// CreateTemporary creates a database with a random name on the configured PostgreSQL, and returns its URL.
func CreateTemporary(ctx context.Context) (string, error) {
	address, err := url.Parse(GetConfiguredURL())
	if err != nil {
		return "", errors.New("DATABASE_URL is not a postgres:// URL")
	}
	address.Path = "/standfest_test_" + strings.ToLower(rand.Text())
	return address.String(), CreateIfMissing(ctx, address.String())
}

// Drop drops the database that databaseURL names, and ends its connections.
func Drop(ctx context.Context, databaseURL string) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

func runMaintenance(ctx context.Context, databaseURL string, run func(connection *pgx.Conn, name string) error) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s:%d; start it or set DATABASE_URL: %w", config.Host, config.Port, err)
	}
	if err := errors.Join(run(connection, name), connection.Close(ctx)); err != nil {
		return fmt.Errorf("create or drop database %s: %w", name, err)
	}
	return nil
}
