// Package application wires the server together. The release entry, the dev entry and the tests all run it.
package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"
	"time"
	_ "time/tzdata"

	"github.com/gofiber/fiber/v3"

	"standfest/server/internal/auth"
	"standfest/server/internal/domain"
	"standfest/server/internal/httpapi"
	"standfest/server/internal/job"
	"standfest/server/internal/mail"
	"standfest/server/internal/photo"
	"standfest/server/internal/store"
	"standfest/server/internal/websocket"
)

const shutdownTimeout = 25 * time.Second

// Options holds all that differs between the entry points.
type Options struct {
	DatabaseURL            string
	MaxDatabaseConnections int
	PhotoDirectory         string
	TokenSecret            string
	PasswordCost           int
	PublicURL              string
	MailSender             mail.Sender
	RateLimits             httpapi.RateLimits
	Clock                  domain.Clock
	Logger                 *slog.Logger
	// Middlewares run before authentication.
	Middlewares []fiber.Handler
}

// Application is a server whose database is migrated.
type Application struct {
	server       *httpapi.Server
	app          *fiber.App
	mailDelivery job.MailDelivery
	maintenance  job.Maintenance
}

// New opens the photo directory and the database. Serve closes the database.
func New(ctx context.Context, options Options) (*Application, error) {
	photos, err := photo.OpenStorage(options.PhotoDirectory)
	if err != nil {
		return nil, err
	}
	passwords, err := auth.NewPasswordHasher(options.PasswordCost)
	if err != nil {
		return nil, err
	}
	database, err := store.Open(ctx, options.DatabaseURL, options.MaxDatabaseConnections, options.Clock)
	if err != nil {
		return nil, err
	}
	tokens := auth.NewTokenSigner(options.TokenSecret)
	authenticator := auth.Authenticator{Tokens: tokens, Store: database}
	server := &httpapi.Server{
		Store:         database,
		Photos:        photos,
		Tokens:        tokens,
		Authenticator: authenticator,
		Passwords:     passwords,
		Hub:           websocket.NewHub(database, authenticator, options.Logger),
		RateLimits:    options.RateLimits,
		Logger:        options.Logger,
	}
	app, err := httpapi.NewApp(server, options.Middlewares)
	if err != nil {
		return nil, errors.Join(err, database.Close())
	}
	return &Application{
		server:       server,
		app:          app,
		mailDelivery: job.MailDelivery{Store: database, Sender: options.MailSender, PublicURL: options.PublicURL, Logger: options.Logger},
		maintenance:  job.Maintenance{Store: database, Photos: photos, Clock: options.Clock, Logger: options.Logger},
	}, nil
}

// Serve answers requests until ctx ends. It then finishes the running requests, and only after that stops the workers.
func (a *Application) Serve(ctx context.Context, listener net.Listener) error {
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	workers.Go(func() { a.server.Store.PublishChanges(workerContext, a.server.Logger) })
	workers.Go(func() { a.server.Hub.Run(workerContext) })
	workers.Go(func() { a.mailDelivery.Run(workerContext) })
	workers.Go(func() { a.maintenance.Run(workerContext) })

	err := a.serveRequests(ctx, listener)
	stopWorkers()
	workers.Wait()
	return errors.Join(err, a.server.Store.Close())
}

func (a *Application) serveRequests(ctx context.Context, listener net.Listener) error {
	serveError := make(chan error, 1)
	go func() { serveError <- a.app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	a.server.Logger.Info("listening", "address", listener.Addr().String())
	select {
	case err := <-serveError:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	a.server.Logger.Info("shutting down")
	if err := a.app.ShutdownWithTimeout(shutdownTimeout); err != nil {
		return fmt.Errorf("finish running requests: %w", err)
	}
	return nil
}
