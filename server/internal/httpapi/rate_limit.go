package httpapi

import (
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/limiter"

	"standfest/server/internal/domain"
)

const rateWindow = 15 * time.Minute

// RateLimits are counts of requests in 15 minutes.
type RateLimits struct {
	// PerIP covers all of rateLimitedRoutes together. A whole building site may share one address.
	PerIP int
	// PasswordAttempts and SignInMails count per e-mail address, TeamRequests per account.
	PasswordAttempts int
	SignInMails      int
	TeamRequests     int
}

// NewRateLimits returns the release server's limits.
func NewRateLimits(perIP int) RateLimits {
	return RateLimits{PerIP: perIP, PasswordAttempts: 15, SignInMails: 5, TeamRequests: 60}
}

// rateLimitedRoutes are the POST routes that check a secret or send mail to any address.
var rateLimitedRoutes = []string{
	"/auth/register", "/auth/login", "/auth/magic", "/auth/verify", "/profile/email-verification", "/invitations/accept",
	"/sites/:site_id/members", "/sites/:site_id/invitations/:invitation_id/resend",
}

var errRateLimited = domain.Errorf(domain.CodeRateLimited, "too many requests in %s", rateWindow)

func (s *Server) registerIPLimit(app *fiber.App) {
	handler := limiter.New(limiter.Config{
		Max: s.RateLimits.PerIP, Expiration: rateWindow, LimitReached: func(fiber.Ctx) error { return errRateLimited },
	})
	for _, route := range rateLimitedRoutes {
		app.Post(route, handler)
	}
}

// checkRateLimit counts the request under key in PostgreSQL, so that all instances share the count.
func (s *Server) checkRateLimit(c fiber.Ctx, key string, maxCount int) error {
	requestCount, err := s.Store.CountRequest(c.Context(), key, rateWindow)
	if err == nil && requestCount > maxCount {
		return errRateLimited
	}
	return err
}

func (s *Server) checkTeamRateLimit(c fiber.Ctx) error {
	return s.checkRateLimit(c, "team:"+getCaller(c).UserID.String(), s.RateLimits.TeamRequests)
}
