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

func inviteAddress(inviter *apitest.Client, siteID, email string) apitest.Response {
	inviter.T.Helper()
	return inviter.Post("/sites/"+siteID+"/members", object{"email": email, "role": "qualified_person"})
}

// inviteNewAccount returns an unverified account and the code that was mailed to it.
func inviteNewAccount(inviter *apitest.Client, siteID string) (invitee *apitest.Client, code string) {
	inviter.T.Helper()
	invitee = inviter.Server.Register(inviter.T, api.RoleForeman)
	inviteAddress(inviter, siteID, " "+strings.ToUpper(invitee.Email)).RequireStatus(http.StatusCreated)
	return invitee, inviter.Server.TakeCode(inviter.T, invitee.Email)
}

func getInvitationPath(inviter *apitest.Client, siteID string) string {
	inviter.T.Helper()
	listPath := "/sites/" + siteID + "/invitations"
	return listPath + "/" + apitest.Decode[api.InvitationList](inviter.Get(listPath)).Invitations[0].ID.String()
}

func acceptInvitation(invitee *apitest.Client, code string) apitest.Response {
	invitee.T.Helper()
	return invitee.Post("/invitations/accept", object{"code": code})
}

func requireInvalidCode(response apitest.Response) {
	response.RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidCode)
}

func TestInvitationCodeJoinsWithTheInvitedRole(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	invitee, code := inviteNewAccount(owner, siteID)

	acceptInvitation(invitee, strings.ToLower(code)).RequireStatus(http.StatusOK)

	invitee.Create("/inspections", apitest.NewRelease(scaffoldID))
}

func TestRegisteringAnInvitedAddressGivesNoAccess(t *testing.T) {
	owner, siteID, _ := startSite(t)
	email := newEmail()
	inviteAddress(owner, siteID, email)
	registrant := owner.Server.NewClient(t)
	registrant.Token = apitest.Decode[api.Session](registrant.Post("/auth/register", apitest.NewRegistration(object{"email": email}))).Token

	inviteAddress(owner, siteID, email).RequireStatus(http.StatusCreated)

	require.Empty(t, registrant.Pull("").Sites)
}

func TestVerifiedAddressJoinsAtOnce(t *testing.T) {
	owner, siteID, _ := startSite(t)
	invitee := signInByCode(owner, newEmail())

	inviteAddress(owner, siteID, invitee.Email).RequireStatus(http.StatusCreated)

	require.Len(t, invitee.Pull("").Sites, 1)
}

func TestInvitingAMemberIsRefused(t *testing.T) {
	owner, siteID, _ := startSite(t)

	inviteAddress(owner, siteID, owner.Email).RequireError(http.StatusConflict, domain.CodeAlreadyMember)
}

func TestAnotherAccountNeitherUsesNorConsumesTheCode(t *testing.T) {
	owner, siteID, _ := startSite(t)
	invitee, code := inviteNewAccount(owner, siteID)

	acceptInvitation(owner.Server.Register(t, api.RoleForeman), code).RequireError(http.StatusUnprocessableEntity, domain.CodeInvitationEmailMismatch)

	acceptInvitation(invitee, code).RequireStatus(http.StatusOK)
}

func TestInvitationCodeWorksOnce(t *testing.T) {
	owner, siteID, _ := startSite(t)
	invitee, code := inviteNewAccount(owner, siteID)
	acceptInvitation(invitee, code)
	owner.Send(http.MethodDelete, "/sites/"+siteID+"/members/"+invitee.UserID, nil).RequireStatus(http.StatusNoContent)

	requireInvalidCode(acceptInvitation(invitee, code))
}

func TestInvitationExpiresAfterFourteenDays(t *testing.T) {
	owner, siteID, _ := startSite(t)
	invitee, code := inviteNewAccount(owner, siteID)

	requireInvalidCode(acceptInvitation(invitee.At(time.Now().Add(14*24*time.Hour)), code))
}

func TestRevokedInvitationIsUseless(t *testing.T) {
	owner, siteID, _ := startSite(t)
	invitee, code := inviteNewAccount(owner, siteID)

	owner.Send(http.MethodDelete, getInvitationPath(owner, siteID), nil).RequireStatus(http.StatusNoContent)

	requireInvalidCode(acceptInvitation(invitee, code))
}

func TestResendReplacesTheCode(t *testing.T) {
	owner, siteID, _ := startSite(t)
	invitee, firstCode := inviteNewAccount(owner, siteID)

	owner.Post(getInvitationPath(owner, siteID)+"/resend", nil).RequireStatus(http.StatusNoContent)

	requireInvalidCode(acceptInvitation(invitee, firstCode))
	acceptInvitation(invitee, owner.Server.TakeCode(t, invitee.Email)).RequireStatus(http.StatusOK)
}

func TestInvitationEndsWithTheInvitersMembership(t *testing.T) {
	owner, siteID, _ := startSite(t)
	manager := owner.AddMember(siteID, api.RoleSiteManager)
	invitee, code := inviteNewAccount(manager, siteID)

	owner.Send(http.MethodDelete, "/sites/"+siteID+"/members/"+manager.UserID, nil).RequireStatus(http.StatusNoContent)

	requireInvalidCode(acceptInvitation(invitee, code))
}
