package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/store"
)

// CreateSite serves POST /sites.
func (s *Server) CreateSite(c fiber.Ctx, params api.CreateSiteParams) error {
	return servePush(c, params.XDeviceTime, fiber.StatusCreated, func(push store.Push, body api.NewSite) (store.PushResult, error) {
		return s.Store.CreateSite(c.Context(), push, body)
	})
}

// EditSite serves PATCH /sites/{site_id}.
func (s *Server) EditSite(c fiber.Ctx, siteID api.UUID, params api.EditSiteParams) error {
	return servePush(c, params.XDeviceTime, fiber.StatusOK, func(push store.Push, body api.SiteEdit) (store.PushResult, error) {
		return s.Store.EditSite(c.Context(), push, siteID, body)
	})
}
