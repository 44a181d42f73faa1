package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

func TestEditProfileStoresFalseAndLeavesOtherFields(t *testing.T) {
	client := apitest.StartServer(t).Register(t, api.RoleForeman)
	expected := client.Pull("").Profile
	expected.NotifyWeekly, expected.NotifyLeadDays, expected.Language = false, 7, api.LanguageEn

	client.Patch("/profile", apitest.NewPush(object{"notify_weekly": false, "notify_lead_days": 7, "language": "en"})).
		RequireStatus(http.StatusOK)

	require.Equal(t, expected, client.Pull("").Profile)
}

func TestLateRepeatOfAProfileEditKeepsTheNewerEdit(t *testing.T) {
	client := apitest.StartServer(t).Register(t, api.RoleForeman)
	olderEdit := apitest.NewPush(object{"name": "Older"})
	client.Patch("/profile", olderEdit).RequireStatus(http.StatusOK)
	client.Patch("/profile", apitest.NewPush(object{"name": "Newer"})).RequireStatus(http.StatusOK)

	profile := apitest.Decode[api.Profile](client.Patch("/profile", olderEdit).RequireStatus(http.StatusOK))

	require.Equal(t, "Newer", profile.Name)
}

func TestNameChangeReachesTheOtherMembers(t *testing.T) {
	owner, siteID, _ := startSite(t)
	foreman := owner.AddMember(siteID, api.RoleForeman)
	cursor := foreman.Pull("").Cursor

	owner.Patch("/profile", apitest.NewPush(object{"name": "Ayşe Yılmaz"})).RequireStatus(http.StatusOK)

	require.Equal(t, "Ayşe Yılmaz", foreman.Pull(cursor).Sites[0].Members[0].Name)
}

func TestProfileRoleGrantsNoRightOnASite(t *testing.T) {
	owner, siteID, scaffoldID := startSite(t)
	foreman := owner.AddMember(siteID, api.RoleForeman)

	foreman.Patch("/profile", apitest.NewPush(object{"role": "qualified_person"})).RequireStatus(http.StatusOK)

	foreman.Post("/inspections", apitest.NewRelease(scaffoldID)).RequireError(http.StatusForbidden, domain.CodeForbidden)
}
