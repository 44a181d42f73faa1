package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/store"
)

// CreateDefect serves POST /defects.
func (s *Server) CreateDefect(c fiber.Ctx, params api.CreateDefectParams) error {
	return servePush(c, params.XDeviceTime, fiber.StatusCreated, func(push store.Push, body api.NewDefect) (store.PushResult, error) {
		return s.Store.CreateDefect(c.Context(), push, body)
	})
}

// CloseDefect serves POST /defects/{defect_id}/closing.
func (s *Server) CloseDefect(c fiber.Ctx, defectID api.UUID, params api.CloseDefectParams) error {
	return servePush(c, params.XDeviceTime, fiber.StatusOK, func(push store.Push, body api.DefectClosing) (store.PushResult, error) {
		return s.Store.CloseDefect(c.Context(), push, defectID, body)
	})
}
