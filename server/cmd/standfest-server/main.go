// Command standfest-server serves the Standfest API over TLS. docs/deployment.md lists its settings.
package main

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"standfest/server/internal/application"
	"standfest/server/internal/config"
	"standfest/server/internal/domain"
	"standfest/server/internal/httpapi"
	"standfest/server/internal/store"
)

const passwordCost = 12

const usage = `usage:
  standfest-server                 serve the API
  standfest-server after-restore   start a new sync epoch, revoke all sessions and postpone account deletions`

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	switch {
	case len(arguments) == 0:
		return serveAPI(ctx)
	case slices.Equal(arguments, []string{"after-restore"}):
		return resetAfterRestore(ctx)
	default:
		return errors.New(usage)
	}
}

func serveAPI(ctx context.Context) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	tlsConfig, err := config.LoadTLSConfig(settings.CertificateFile, settings.KeyFile, logger)
	if err != nil {
		return err
	}
	mailSender, err := settings.SMTP.NewSender()
	if err != nil {
		return err
	}
	server, err := application.New(ctx, application.Options{
		DatabaseURL:            settings.Database.URL,
		MaxDatabaseConnections: settings.Database.MaxConnections,
		PhotoDirectory:         settings.PhotoDirectory,
		TokenSecret:            settings.TokenSecret,
		PasswordCost:           passwordCost,
		PublicURL:              settings.PublicURL,
		MailSender:             mailSender,
		RateLimits:             httpapi.NewRateLimits(settings.RateLimitPerIP),
		Clock:                  domain.SystemClock,
		Logger:                 logger,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	return server.Serve(ctx, tls.NewListener(listener, tlsConfig))
}

func resetAfterRestore(ctx context.Context) error {
	settings, err := config.Parse[config.Database]()
	if err != nil {
		return err
	}
	database, err := store.Open(ctx, settings.URL, settings.MaxConnections, domain.SystemClock)
	if err != nil {
		return err
	}
	if err := errors.Join(database.ResetAfterRestore(ctx), database.Close()); err != nil {
		return err
	}
	fmt.Println("started a new sync epoch, revoked all sessions and postponed account deletions")
	return nil
}
