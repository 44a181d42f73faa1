package httpapi

import (
	"errors"
	"fmt"
	"io"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
)

const maxDiscardedBytes = 64 << 20

// logRequest writes one line a request. It logs the route's pattern, never the URL, which may hold a code.
func (s *Server) logRequest(c fiber.Ctx) error {
	startedAt, requestID := time.Now(), uuid.NewString()
	c.Set(fiber.HeaderXRequestID, requestID)
	handlerError := c.Next()
	if handlerError != nil {
		if err := s.handleError(c, handlerError); err != nil {
			return err
		}
	}
	level, status := slog.LevelInfo, c.Response().StatusCode()
	attributes := []slog.Attr{
		slog.String("request_id", requestID), slog.String("method", c.Method()), slog.String("route", c.Route().Path),
		slog.Int("status", status), slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
	}
	if status >= fiber.StatusInternalServerError {
		level, attributes = slog.LevelError, append(attributes, slog.Any("error", handlerError))
	} else if handlerError != nil {
		_, refusal := describeError(handlerError)
		attributes = append(attributes, slog.String("code", string(refusal.Code)))
	}
	s.Logger.LogAttrs(c.Context(), level, "request", attributes...)
	return nil
}

// convertPanic puts the stack into the request's log line.
func convertPanic(_ fiber.Ctx, value any) error {
	return fmt.Errorf("panic: %v\n%s", value, debug.Stack())
}

// discardUnreadBody lets a client finish sending a refused request. Otherwise it sees a reset connection in place of
// the refusal, and retries forever.
func discardUnreadBody(c fiber.Ctx) error {
	handlerError := c.Next()
	if body := c.Request().BodyStream(); handlerError != nil && body != nil {
		if _, err := io.CopyN(io.Discard, body, maxDiscardedBytes); !errors.Is(err, io.EOF) {
			c.Response().SetConnectionClose()
		}
	}
	return handlerError
}

func setSecurityHeaders(c fiber.Ctx) error {
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Next()
}
