// Package apitest runs the real server on real PostgreSQL for tests, and checks every response against openapi.yaml.
package apitest

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"standfest/server/dev/devclock"
	"standfest/server/dev/devdatabase"
	"standfest/server/internal/application"
	"standfest/server/internal/httpapi"
)

const (
	// Timeout is how long a test waits for something that must happen.
	Timeout = 30 * time.Second
	// PollInterval is how often a test looks while it waits.
	PollInterval = 10 * time.Millisecond
	// TokenSecret is the same for all servers, so that instances accept each other's tokens.
	TokenSecret = "standfest-test-token-secret-0123456789"
)

var packageDatabaseURL string

// RunTests gives the tests of a package one database of their own. Call it from TestMain.
func RunTests(m *testing.M) {
	var err error
	if packageDatabaseURL, err = devdatabase.CreateTemporary(context.Background()); err == nil {
		m.Run()
		err = devdatabase.Drop(context.Background(), packageDatabaseURL)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// CreateDatabase returns the URL of an empty database that lasts for one test.
func CreateDatabase(t *testing.T) string {
	t.Helper()
	databaseURL, err := devdatabase.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdatabase.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// Server is a running instance. Tests on one database stay apart by registering their own accounts.
type Server struct {
	URL        string
	Options    application.Options
	HTTPClient *http.Client
	// Stop shuts the instance down gracefully. The end of the test does so too.
	Stop func()
}

// StartServer serves on a free loopback port, with the package's database unless configure changes that.
func StartServer(t *testing.T, configure ...func(*application.Options)) *Server {
	t.Helper()
	options := application.Options{
		DatabaseURL:            packageDatabaseURL,
		MaxDatabaseConnections: 6,
		PhotoDirectory:         t.TempDir(),
		TokenSecret:            TokenSecret,
		PasswordCost:           bcrypt.MinCost,
		PublicURL:              "https://standfest.example",
		MailSender:             mailbox,
		RateLimits:             httpapi.NewRateLimits(10_000),
		Clock:                  devclock.GetTime,
		Logger:                 slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Middlewares:            []fiber.Handler{devclock.ReadHeader},
	}
	for _, apply := range configure {
		apply(&options)
	}
	instance, err := application.New(t.Context(), options)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveError := make(chan error, 1)
	go func() { serveError <- instance.Serve(ctx, listener) }()
	server := &Server{
		URL: "http://" + listener.Addr().String(), Options: options,
		HTTPClient: &http.Client{Transport: &http.Transport{}, Timeout: Timeout},
	}
	server.Stop = sync.OnceFunc(func() {
		server.HTTPClient.CloseIdleConnections()
		cancel()
		require.NoError(t, <-serveError)
	})
	t.Cleanup(server.Stop)
	server.NewClient(t).Get("/healthz").RequireStatus(http.StatusOK)
	return server
}

// ConnectDatabase opens a connection to the server's database that lasts for the test.
func (s *Server) ConnectDatabase(t *testing.T) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), s.Options.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, connection.Close(context.Background())) })
	return connection
}

// ExecuteSQL runs one statement on the server's database, and returns the number of rows that it changed or selected.
func (s *Server) ExecuteSQL(t *testing.T, statement string, arguments ...any) int {
	t.Helper()
	connection := s.ConnectDatabase(t)
	tag, err := connection.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
	require.NoError(t, connection.Close(t.Context()))
	return int(tag.RowsAffected())
}

// WaitForRows polls until query selects exactly rowCount rows.
func (s *Server) WaitForRows(t *testing.T, rowCount int, query string, arguments ...any) {
	t.Helper()
	connection := s.ConnectDatabase(t)
	require.Eventually(t, func() bool {
		tag, err := connection.Exec(t.Context(), query, arguments...)
		return err == nil && int(tag.RowsAffected()) == rowCount
	}, Timeout, PollInterval, "expected %d rows from %s", rowCount, query)
}
