package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
)

// GetProfile serves GET /profile.
func (s *Server) GetProfile(c fiber.Ctx) error {
	profile, err := s.Store.GetProfile(c.Context(), getCaller(c).UserID)
	if err != nil {
		return err
	}
	return c.JSON(profile)
}

// EditProfile serves PATCH /profile.
func (s *Server) EditProfile(c fiber.Ctx, params api.EditProfileParams) error {
	push, edit, err := bindPush[api.ProfileEdit](c, params.XDeviceTime)
	if err != nil {
		return err
	}
	if err := s.Store.EditProfile(c.Context(), push, edit); err != nil {
		return err
	}
	profile, err := s.Store.GetProfile(c.Context(), push.Author.UserID)
	if err != nil {
		return err
	}
	return c.JSON(struct {
		api.Profile
		api.PushReceipt
	}{profile, api.PushReceipt{ClientID: push.ClientID}})
}
