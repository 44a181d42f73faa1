package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/application"
	"standfest/server/internal/domain"
)

func TestRequestLogHasTheRequestIDAndNoSecret(t *testing.T) {
	var log bytes.Buffer
	server := apitest.StartServer(t, func(options *application.Options) { options.Logger = slog.New(slog.NewJSONHandler(&log, nil)) })
	client := server.Register(t, api.RoleForeman)

	requestID := client.Get("/sync?since=query-secret").Header.Get("X-Request-ID")
	client.Get("/path-secret")
	server.Stop()

	require.Contains(t, log.String(), `"request_id":"`+requestID+`","method":"GET","route":"/sync","status":422`)
	for _, secret := range []string{"query-secret", "path-secret", client.Token, client.Email, apitest.Password} {
		require.NotContains(t, log.String(), secret)
	}
}

func TestPanicIsAnsweredWith500AndNoDetail(t *testing.T) {
	server := apitest.StartServer(t, func(options *application.Options) {
		options.Middlewares = append(options.Middlewares, func(c fiber.Ctx) error {
			if c.Path() == "/profile" {
				panic("internal detail")
			}
			return c.Next()
		})
	})

	response := server.NewClient(t).Get("/profile")

	response.RequireError(http.StatusInternalServerError, domain.CodeInternalError)
	require.NotContains(t, string(response.Content), "internal detail")
}
