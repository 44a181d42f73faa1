// Package httpapi serves the routes of api/openapi.yaml with Fiber, one file of handlers per resource.
package httpapi

import (
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"

	"standfest/server/api"
	"standfest/server/internal/auth"
	"standfest/server/internal/photo"
	"standfest/server/internal/store"
	"standfest/server/internal/websocket"
)

const (
	// readTimeout covers a whole request: a photo from the app fits at 30 kbit/s.
	readTimeout  = 3 * time.Minute
	writeTimeout = 3 * time.Minute
	idleTimeout  = 75 * time.Second
	// handlerTimeout starts once the body has arrived.
	handlerTimeout = 20 * time.Second
	// readBufferBytes limits the request line and headers. It fits the longest cursor that the contract allows.
	readBufferBytes = 28 << 10
	// multipartLimitBytes sits above the photo limit, to leave room for the other fields.
	multipartLimitBytes = photo.MaxFileBytes + 64<<10
)

// Server implements api.ServerInterface.
type Server struct {
	Store         *store.Store
	Photos        *photo.Storage
	Tokens        *auth.TokenSigner
	Authenticator auth.Authenticator
	Passwords     *auth.PasswordHasher
	Hub           *websocket.Hub
	RateLimits    RateLimits
	Logger        *slog.Logger
}

// NewApp returns the Fiber app of server. middlewares run before authentication.
func NewApp(server *Server, middlewares []fiber.Handler) (*fiber.App, error) {
	app := fiber.New(fiber.Config{
		Immutable:      true,
		CaseSensitive:  true,
		StrictRouting:  true,
		ErrorHandler:   server.handleError,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		ReadBufferSize: readBufferBytes,
		// Streaming keeps a body out of memory until its sender is authenticated, and lets a handler answer 413.
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
		BodyLimit:                    multipartLimitBytes,
		DisableHeadAutoRegister:      true,
	})
	app.Use(server.logRequest, recover.New(recover.Config{PanicHandler: convertPanic}), discardUnreadBody, setSecurityHeaders)
	for _, middleware := range middlewares {
		app.Use(middleware)
	}
	server.registerIPLimit(app)
	if err := server.registerGuards(app); err != nil {
		return nil, err
	}
	api.RegisterHandlers(app, server)
	return app, nil
}
