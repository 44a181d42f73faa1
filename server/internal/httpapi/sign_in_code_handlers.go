package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

// RequestSignInCode serves POST /auth/magic.
func (s *Server) RequestSignInCode(c fiber.Ctx) error {
	request, err := bindBody[api.SignInCodeRequest](c)
	if err != nil {
		return err
	}
	email, err := domain.ParseEmail(request.Email)
	if err != nil {
		return err
	}
	if err := s.checkRateLimit(c, "sign_in_mail:"+email, s.RateLimits.SignInMails); err != nil {
		return err
	}
	return sendNoContent(c, s.Store.MailSignInCode(c.Context(), email, request.Language))
}

// VerifySignInCode serves POST /auth/verify.
func (s *Server) VerifySignInCode(c fiber.Ctx) error {
	request, err := bindBody[api.VerifyRequest](c)
	if err != nil {
		return err
	}
	code, err := domain.ParseCode(request.Code)
	if err != nil {
		return err
	}
	session, err := s.Store.RedeemSignInCode(c.Context(), code, request.Profile)
	if err != nil {
		return err
	}
	return s.sendSession(c, fiber.StatusOK, session)
}

// VerifyEmail serves POST /profile/email-verification.
func (s *Server) VerifyEmail(c fiber.Ctx) error {
	request, err := bindBody[api.EmailVerification](c)
	if err != nil {
		return err
	}
	code, err := domain.ParseCode(request.Code)
	if err != nil {
		return err
	}
	return sendNoContent(c, s.Store.VerifyEmail(c.Context(), getCaller(c).UserID, code))
}
