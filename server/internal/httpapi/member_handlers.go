package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
)

// ChangeMemberRole serves PATCH /sites/{site_id}/members/{user_id}.
func (s *Server) ChangeMemberRole(c fiber.Ctx, siteID, userID api.UUID) error {
	request, err := bindBody[api.RoleChange](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Store.ChangeMemberRole(c.Context(), getCaller(c).UserID, siteID, userID, request.Role))
}

// RemoveMember serves DELETE /sites/{site_id}/members/{user_id}.
func (s *Server) RemoveMember(c fiber.Ctx, siteID, userID api.UUID) error {
	return sendNoContent(c, s.Store.RemoveMember(c.Context(), getCaller(c).UserID, siteID, userID))
}

// TransferOwnership serves PUT /sites/{site_id}/owner.
func (s *Server) TransferOwnership(c fiber.Ctx, siteID api.UUID) error {
	request, err := bindBody[api.OwnershipTransfer](c)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Store.TransferOwnership(c.Context(), getCaller(c).UserID, siteID, request.UserID))
}
