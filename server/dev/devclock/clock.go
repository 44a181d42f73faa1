// Package devclock lets a request set the server's time, so that sample data and tests can write history.
package devclock

import (
	"context"
	"time"

	"github.com/gofiber/fiber/v3"

	"standfest/server/internal/calendar"
	"standfest/server/internal/domain"
)

// Header carries the simulated time in RFC 3339.
const Header = "X-Simulated-Time"

type contextKey struct{}

// GetTime is a domain.Clock. It returns the request's simulated time, or else the system time.
func GetTime(ctx context.Context) time.Time {
	if simulatedTime, ok := ctx.Value(contextKey{}).(time.Time); ok {
		return simulatedTime
	}
	return time.Now()
}

// ReadHeader is the middleware that hands Header to GetTime.
func ReadHeader(c fiber.Ctx) error {
	if text := c.Get(Header); text != "" {
		simulatedTime, err := calendar.ParseInstant(text)
		if err != nil {
			return domain.FieldErrors{Header: domain.FieldInvalid}.Err()
		}
		c.SetContext(context.WithValue(c.Context(), contextKey{}, simulatedTime))
	}
	return c.Next()
}
