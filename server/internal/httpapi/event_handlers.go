package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/store"
)

// ReportEvent serves POST /events.
func (s *Server) ReportEvent(c fiber.Ctx, params api.ReportEventParams) error {
	return servePush(c, params.XDeviceTime, fiber.StatusCreated, func(push store.Push, body api.EventReport) (store.PushResult, error) {
		return s.Store.ReportEvent(c.Context(), push, body)
	})
}
