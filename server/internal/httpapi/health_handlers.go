package httpapi

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

const readinessTimeout = 2 * time.Second

// GetHealth serves GET /healthz.
func (s *Server) GetHealth(c fiber.Ctx) error {
	return c.JSON(api.Health{Status: "ok"})
}

// GetReadiness serves GET /readyz.
func (s *Server) GetReadiness(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), readinessTimeout)
	defer cancel()
	if err := s.Store.Ping(ctx); err != nil {
		return errors.Join(domain.Errorf(domain.CodeUnavailable, "the database does not answer"), err)
	}
	if err := s.Photos.CheckWritable(); err != nil {
		return errors.Join(domain.Errorf(domain.CodeUnavailable, "the photo directory is not writable"), err)
	}
	return c.JSON(api.Health{Status: "ok"})
}
