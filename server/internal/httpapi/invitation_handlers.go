package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

// InviteMember serves POST /sites/{site_id}/members.
func (s *Server) InviteMember(c fiber.Ctx, siteID api.UUID) error {
	request, err := bindBody[api.NewInvitation](c)
	if err != nil {
		return err
	}
	email, err := domain.ParseEmail(request.Email)
	if err != nil {
		return err
	}
	if err := s.checkTeamRateLimit(c); err != nil {
		return err
	}
	hasJoined, err := s.Store.InviteMember(c.Context(), getCaller(c), siteID, email, request.Role)
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(api.InvitationResult{Joined: hasJoined})
}

// ListInvitations serves GET /sites/{site_id}/invitations.
func (s *Server) ListInvitations(c fiber.Ctx, siteID api.UUID) error {
	invitations, err := s.Store.ListInvitations(c.Context(), getCaller(c), siteID)
	if err != nil {
		return err
	}
	return c.JSON(api.InvitationList{Invitations: invitations})
}

// ResendInvitation serves POST /sites/{site_id}/invitations/{invitation_id}/resend.
func (s *Server) ResendInvitation(c fiber.Ctx, siteID, invitationID api.UUID) error {
	if err := s.checkTeamRateLimit(c); err != nil {
		return err
	}
	return sendNoContent(c, s.Store.ResendInvitation(c.Context(), getCaller(c), siteID, invitationID))
}

// RevokeInvitation serves DELETE /sites/{site_id}/invitations/{invitation_id}.
func (s *Server) RevokeInvitation(c fiber.Ctx, siteID, invitationID api.UUID) error {
	return sendNoContent(c, s.Store.RevokeInvitation(c.Context(), getCaller(c), siteID, invitationID))
}

// AcceptInvitation serves POST /invitations/accept.
func (s *Server) AcceptInvitation(c fiber.Ctx) error {
	request, err := bindBody[api.InvitationAcceptance](c)
	if err != nil {
		return err
	}
	if err := s.checkTeamRateLimit(c); err != nil {
		return err
	}
	code, err := domain.ParseCode(request.Code)
	if err != nil {
		return err
	}
	siteID, err := s.Store.AcceptInvitation(c.Context(), getCaller(c), code)
	if err != nil {
		return err
	}
	return c.JSON(api.AcceptedInvitation{SiteID: siteID})
}
