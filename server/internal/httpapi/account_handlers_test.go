package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

const newPassword = "another long password"

func changePassword(client *apitest.Client, body object) apitest.Response {
	client.T.Helper()
	return client.Send(http.MethodPut, "/profile/password", body)
}

func TestPasswordChangeRevokesOnlyTheOtherSessions(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)
	otherPhone := user.Server.NewClient(t)
	otherPhone.Token = apitest.Decode[api.Session](user.Post("/auth/login", object{"email": user.Email, "password": apitest.Password})).Token

	changePassword(user, object{"current_password": apitest.Password, "new_password": newPassword}).RequireStatus(http.StatusNoContent)

	otherPhone.Get("/profile").RequireStatus(http.StatusUnauthorized)
	user.Get("/profile").RequireStatus(http.StatusOK)
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)

	changePassword(user, object{"current_password": "wrong", "new_password": newPassword}).RequireFieldError("current_password", domain.FieldIncorrect)
}

func TestPasswordChangeCountsBytes(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)

	changePassword(user, object{"new_password": strings.Repeat("ä", 37)}).RequireFieldError("new_password", domain.FieldTooLong)
}

func TestCodeSignInReplacesAForgottenPasswordForOneHour(t *testing.T) {
	user := signInByCode(apitest.StartServer(t).NewClient(t), newEmail())
	changePassword(user, object{"new_password": apitest.Password}).RequireStatus(http.StatusNoContent)

	changePassword(user, object{"new_password": newPassword}).RequireStatus(http.StatusNoContent)
	changePassword(user.At(time.Now().Add(time.Hour)), object{"new_password": newPassword}).RequireFieldError("current_password", domain.FieldRequired)
}

func TestSecondDeletionRequestReturnsTheOpenOne(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)
	first := user.Post("/deletion-requests", nil).RequireStatus(http.StatusCreated)

	second := user.Post("/deletion-requests", nil).RequireStatus(http.StatusOK)

	require.JSONEq(t, string(first.Content), string(second.Content))
}

func TestDeletionRequestWarnsTheOwnerOfAnAffectedSite(t *testing.T) {
	owner, siteID, _ := startSite(t)
	owner.MarkEmailVerified()

	owner.AddMember(siteID, api.RoleForeman).Post("/deletion-requests", nil)

	require.Contains(t, owner.Server.TakeMails(t, owner.Email)[0].Subject, "Prüfprotokoll von Schulstraße Neubau vor dem")
}

func TestDeletionRequestMailsNoUnverifiedOwner(t *testing.T) {
	owner, siteID, _ := startSite(t)

	owner.AddMember(siteID, api.RoleForeman).Post("/deletion-requests", nil).RequireStatus(http.StatusCreated)

	require.Empty(t, owner.Server.TakeMails(t, owner.Email))
}

func TestRepeatedDeletionRequestsSendFiveWarningsAndOneSummary(t *testing.T) {
	owner, siteID, _ := startSite(t)
	owner.MarkEmailVerified()
	member := owner.AddMember(siteID, api.RoleForeman)

	for range 8 {
		member.Post("/deletion-requests", nil).RequireStatus(http.StatusCreated)
		member.Send(http.MethodDelete, "/deletion-requests", nil)
	}

	mails := takeMailsWithSummary(owner)
	require.Len(t, mails, 6)
	require.Contains(t, mails[5].Body, "- Schulstraße Neubau: Jörg Weiß, ")
}
