// Package store reads and writes PostgreSQL through GORM, one file per resource.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"standfest/server/internal/domain"
	"standfest/server/migrations"
)

const connectionIdleTimeout = time.Minute

// Store is safe for concurrent use.
type Store struct {
	db               *gorm.DB
	pool             *sql.DB
	connectionConfig *pgx.ConnConfig
	clock            domain.Clock
	changedSites     *changeQueue
}

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string, maxConnections int, clock domain.Clock) (*Store, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerUUIDCodec))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(connectionIdleTimeout)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), pool.Close())
	}
	if err := migrations.Apply(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	// pgx prepares and caches every statement per connection, so GORM's PrepareStmt stays off.
	// GORM's logger would print bound values; errors are returned and logged by the caller.
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{SkipDefaultTransaction: true, Logger: logger.Discard})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open GORM: %w", err), pool.Close())
	}
	return &Store{db: db, pool: pool, connectionConfig: connectionConfig, clock: clock, changedSites: newChangeQueue()}, nil
}

// registerUUIDCodec sends a uuid.UUID as its 16 bytes. Otherwise pgx formats it, fails to encode that, and parses it again.
func registerUUIDCodec(_ context.Context, connection *pgx.Conn) error {
	pgxuuid.Register(connection.TypeMap())
	return nil
}

// Close closes the connection pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

// Ping checks that PostgreSQL answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// IsUnavailable reports whether err means that PostgreSQL was unreachable, shutting down or too slow.
func IsUnavailable(err error) bool {
	const insufficientResourcesClass, operatorInterventionClass = "53", "57"
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(postgresError.Code, insufficientResourcesClass) ||
			strings.HasPrefix(postgresError.Code, operatorInterventionClass)
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, context.DeadlineExceeded) || errors.Is(err, io.ErrUnexpectedEOF)
}

func isUniqueViolation(err error) bool {
	const uniqueViolationCode = "23505"
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == uniqueViolationCode
}
