// Command dev serves the API over plain HTTP for development. Nothing under dev/ is part of the release binary.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"
	"golang.org/x/crypto/bcrypt"

	"standfest/server/dev/devclock"
	"standfest/server/dev/devdatabase"
	"standfest/server/dev/devmail"
	"standfest/server/internal/application"
	"standfest/server/internal/config"
	"standfest/server/internal/httpapi"
)

const (
	preflightCacheSeconds = 3600
	// rateLimit is out of reach of the test suites, which all come from one address.
	rateLimit = 1_000_000
)

type devSettings struct {
	// Host is empty by default, so that a phone on the same network can connect.
	Host           string     `env:"LISTEN_HOST"`
	Port           string     `env:"PORT" envDefault:"8080"`
	PublicURL      string     `env:"PUBLIC_URL"`
	DataDirectory  string     `env:"DATA_DIRECTORY" envDefault:"../.dev-data"`
	MaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"6"`
	TokenSecret    string     `env:"TOKEN_SECRET" envDefault:"standfest-development-token-secret"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
}

func main() {
	if err := serveAPI(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func serveAPI() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Parse[devSettings]()
	if err != nil {
		return err
	}
	databaseURL := devdatabase.GetConfiguredURL()
	if err := devdatabase.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	mailSender, err := devmail.NewSender(filepath.Join(settings.DataDirectory, "mail"))
	if err != nil {
		return err
	}
	server, err := application.New(ctx, application.Options{
		DatabaseURL:            databaseURL,
		MaxDatabaseConnections: settings.MaxConnections,
		PhotoDirectory:         filepath.Join(settings.DataDirectory, "photos"),
		TokenSecret:            settings.TokenSecret,
		PasswordCost:           bcrypt.MinCost,
		PublicURL:              cmp.Or(settings.PublicURL, "http://localhost:"+settings.Port),
		MailSender:             mailSender,
		RateLimits:             httpapi.RateLimits{PerIP: rateLimit, PasswordAttempts: rateLimit, SignInMails: rateLimit, TeamRequests: rateLimit},
		Clock:                  devclock.GetTime,
		Logger:                 slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Middlewares:            []fiber.Handler{cors.New(cors.Config{MaxAge: preflightCacheSeconds}), devclock.ReadHeader},
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, settings.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	fmt.Printf("Standfest dev server: http://localhost:%s\n", settings.Port)
	return server.Serve(ctx, listener)
}
