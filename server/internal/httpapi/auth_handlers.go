package httpapi

import (
	"github.com/gofiber/fiber/v3"

	"standfest/server/api"
	"standfest/server/internal/domain"
	"standfest/server/internal/store"
)

// Register serves POST /auth/register.
func (s *Server) Register(c fiber.Ctx) error {
	request, err := bindBody[api.RegisterRequest](c)
	if err != nil {
		return err
	}
	email := domain.NormalizeEmail(request.Email)
	if err := domain.ValidateCredentials(email, request.Password); err != nil {
		return err
	}
	passwordHash, err := s.Passwords.HashPassword(request.Password)
	if err != nil {
		return err
	}
	profile := api.NewProfile{Name: request.Name, Company: request.Company, Role: request.Role, Language: request.Language}
	session, err := s.Store.RegisterUser(c.Context(), email, passwordHash, profile)
	if err != nil {
		return err
	}
	return s.sendSession(c, fiber.StatusCreated, session)
}

// Login serves POST /auth/login.
func (s *Server) Login(c fiber.Ctx) error {
	request, err := bindBody[api.LoginRequest](c)
	if err != nil {
		return err
	}
	email := domain.NormalizeEmail(request.Email)
	if err := s.checkRateLimit(c, "login:"+email, s.RateLimits.PasswordAttempts); err != nil {
		return err
	}
	user, err := s.Store.FindUserByEmail(c.Context(), email)
	if err != nil {
		return err
	}
	if !s.Passwords.VerifyPassword(user.PasswordHash, request.Password) {
		return domain.Errorf(domain.CodeInvalidCredentials, "email or password is incorrect")
	}
	session, err := s.Store.CreatePasswordSession(c.Context(), user)
	if err != nil {
		return err
	}
	return s.sendSession(c, fiber.StatusOK, session)
}

// Logout serves POST /auth/logout.
func (s *Server) Logout(c fiber.Ctx) error {
	return sendNoContent(c, s.Store.RevokeSession(c.Context(), getCaller(c).SessionID))
}

func (s *Server) sendSession(c fiber.Ctx, status int, session store.Session) error {
	token, err := s.Tokens.IssueToken(session.ID)
	if err != nil {
		return err
	}
	profile, err := s.Store.GetProfile(c.Context(), session.UserID)
	if err != nil {
		return err
	}
	reply := api.Session{Token: token, Profile: profile}
	if session.HasCancelledDeletion {
		reply.DeletionRequestCancelled = new(true)
	}
	return c.Status(status).JSON(reply)
}
