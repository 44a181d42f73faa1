package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

// ChangePassword serves PUT /profile/password.
func (s *Server) ChangePassword(c fiber.Ctx) error {
	request, err := bindBody[api.PasswordChange](c)
	if err != nil {
		return err
	}
	caller := getCaller(c)
	if err := s.checkRateLimit(c, "password_change:"+caller.UserID.String(), s.RateLimits.PasswordAttempts); err != nil {
		return err
	}
	requiredHash, err := s.Store.FindRequiredPasswordHash(c.Context(), caller)
	if err != nil {
		return err
	}
	fields := domain.FieldErrors{}
	fields.AddIf(len(request.NewPassword) > domain.MaxPasswordBytes, "new_password", domain.FieldTooLong)
	if requiredHash != nil {
		current := request.CurrentPassword
		fields.AddIf(current == nil || *current == "", "current_password", domain.FieldRequired)
		fields.AddIf(current != nil && !s.Passwords.VerifyPassword(requiredHash, *current), "current_password", domain.FieldIncorrect)
	}
	if err := fields.Err(); err != nil {
		return err
	}
	passwordHash, err := s.Passwords.HashPassword(request.NewPassword)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Store.SetPassword(c.Context(), caller, passwordHash))
}

// RequestDeletion serves POST /deletion-requests.
func (s *Server) RequestDeletion(c fiber.Ctx) error {
	// Each new request mails the owners of the caller's sites.
	if err := s.checkTeamRateLimit(c); err != nil {
		return err
	}
	request, isNew, err := s.Store.RequestDeletion(c.Context(), getCaller(c))
	if err != nil {
		return err
	}
	if isNew {
		c.Status(fiber.StatusCreated)
	}
	return c.JSON(request)
}

// WithdrawDeletion serves DELETE /deletion-requests.
func (s *Server) WithdrawDeletion(c fiber.Ctx) error {
	return sendNoContent(c, s.Store.WithdrawDeletion(c.Context(), getCaller(c).UserID))
}

// GetAccountStatus serves GET /accounts/{account_id}/status.
func (s *Server) GetAccountStatus(c fiber.Ctx, accountID api.UUID) error {
	isDeleted, err := s.Store.IsAccountDeleted(c.Context(), accountID)
	if err != nil {
		return err
	}
	return c.JSON(api.AccountStatus{Deleted: isDeleted})
}
