package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/application"
	"standfest/server/internal/domain"
)

func failLogins(user *apitest.Client) {
	user.T.Helper()
	for range user.Server.Options.RateLimits.PasswordAttempts {
		user.Post("/auth/login", object{"email": strings.ToUpper(user.Email), "password": "wrong"}).RequireStatus(http.StatusUnauthorized)
	}
}

func TestLoginLimitHoldsAcrossInstances(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)
	failLogins(user)

	response := user.On(t, apitest.StartServer(t)).Post("/auth/login", object{"email": user.Email, "password": apitest.Password})

	response.RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
}

func TestLoginLimitEndsWithItsWindow(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)
	failLogins(user)

	response := user.At(time.Now().Add(15*time.Minute)).Post("/auth/login", object{"email": user.Email, "password": apitest.Password})

	response.RequireStatus(http.StatusOK)
}

func TestSignInMailsAreLimitedPerAddress(t *testing.T) {
	client, body := apitest.StartServer(t).NewClient(t), object{"email": newEmail()}
	for range client.Server.Options.RateLimits.SignInMails {
		client.Post("/auth/magic", body).RequireStatus(http.StatusNoContent)
	}

	client.Post("/auth/magic", body).RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
}

func TestInvitationsAreLimitedPerAccount(t *testing.T) {
	owner := apitest.StartServer(t, func(options *application.Options) { options.RateLimits.TeamRequests = 1 }).Register(t, api.RoleSiteManager)
	siteID := owner.Create("/sites", apitest.NewSite())
	inviteAddress(owner, siteID, newEmail()).RequireStatus(http.StatusCreated)

	inviteAddress(owner, siteID, newEmail()).RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
}

func TestIPLimitCoversCodesButNotPushes(t *testing.T) {
	user := apitest.StartServer(t, func(options *application.Options) { options.RateLimits.PerIP = 1 }).Register(t, api.RoleForeman)

	user.Post("/auth/verify", object{"code": "7K2M9QX4T01Z"}).RequireError(http.StatusTooManyRequests, domain.CodeRateLimited)
	user.Create("/sites", apitest.NewSite())
}
