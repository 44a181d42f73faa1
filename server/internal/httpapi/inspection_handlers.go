package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/store"
)

// CreateInspection serves POST /inspections.
func (s *Server) CreateInspection(c fiber.Ctx, params api.CreateInspectionParams) error {
	return servePush(c, params.XDeviceTime, fiber.StatusCreated, func(push store.Push, body api.NewInspection) (store.PushResult, error) {
		return s.Store.CreateInspection(c.Context(), push, body)
	})
}
