package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
)

func (s *Server) RequestSignInCode(fiber.Ctx) error { return fiber.ErrNotImplemented }

func (s *Server) VerifySignInCode(fiber.Ctx) error { return fiber.ErrNotImplemented }

func (s *Server) WithdrawDeletion(fiber.Ctx) error { return fiber.ErrNotImplemented }

func (s *Server) RequestDeletion(fiber.Ctx) error { return fiber.ErrNotImplemented }

func (s *Server) AcceptInvitation(fiber.Ctx) error { return fiber.ErrNotImplemented }

func (s *Server) GetInvitationPage(fiber.Ctx, api.GetInvitationPageParams) error {
	return fiber.ErrNotImplemented
}

func (s *Server) GetSignInPage(fiber.Ctx, api.GetSignInPageParams) error {
	return fiber.ErrNotImplemented
}

func (s *Server) ChangePassword(fiber.Ctx) error { return fiber.ErrNotImplemented }

func (s *Server) ListInvitations(fiber.Ctx, api.UUID) error { return fiber.ErrNotImplemented }

func (s *Server) RevokeInvitation(fiber.Ctx, api.UUID, api.UUID) error {
	return fiber.ErrNotImplemented
}

func (s *Server) ResendInvitation(fiber.Ctx, api.UUID, api.UUID) error {
	return fiber.ErrNotImplemented
}

func (s *Server) InviteMember(fiber.Ctx, api.UUID) error { return fiber.ErrNotImplemented }

func (s *Server) RemoveMember(fiber.Ctx, api.UUID, api.UUID) error { return fiber.ErrNotImplemented }

func (s *Server) ChangeMemberRole(fiber.Ctx, api.UUID, api.UUID) error {
	return fiber.ErrNotImplemented
}

func (s *Server) TransferOwnership(fiber.Ctx, api.UUID) error { return fiber.ErrNotImplemented }
