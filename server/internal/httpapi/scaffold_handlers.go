package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/store"
)

// CreateScaffold serves POST /scaffolds.
func (s *Server) CreateScaffold(c fiber.Ctx, params api.CreateScaffoldParams) error {
	return servePush(c, params.XDeviceTime, fiber.StatusCreated, func(push store.Push, body api.NewScaffold) (store.PushResult, error) {
		return s.Store.CreateScaffold(c.Context(), push, body)
	})
}

// EditScaffold serves PATCH /scaffolds/{scaffold_id}.
func (s *Server) EditScaffold(c fiber.Ctx, scaffoldID api.UUID, params api.EditScaffoldParams) error {
	return servePush(c, params.XDeviceTime, fiber.StatusOK, func(push store.Push, body api.ScaffoldEdit) (store.PushResult, error) {
		return s.Store.EditScaffold(c.Context(), push, scaffoldID, body)
	})
}

// DismantleScaffold serves POST /scaffolds/{scaffold_id}/dismantling.
func (s *Server) DismantleScaffold(c fiber.Ctx, scaffoldID api.UUID, params api.DismantleScaffoldParams) error {
	return servePush(c, params.XDeviceTime, fiber.StatusOK, func(push store.Push, body api.Dismantling) (store.PushResult, error) {
		return s.Store.DismantleScaffold(c.Context(), push, scaffoldID, body)
	})
}
