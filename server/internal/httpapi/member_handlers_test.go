package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
)

func TestSiteManagerCannotChangeTheOwnerOrThemselves(t *testing.T) {
	owner, siteID, _ := startSite(t)
	manager := owner.AddMember(siteID, api.RoleSiteManager)

	for _, target := range []*apitest.Client{owner, manager} {
		manager.Patch("/sites/"+siteID+"/members/"+target.UserID, object{"role": "qualified_person"}).RequireStatus(http.StatusForbidden)
	}
}

func TestNobodyRemovesTheOwner(t *testing.T) {
	owner, siteID, _ := startSite(t)

	for _, caller := range []*apitest.Client{owner, owner.AddMember(siteID, api.RoleSiteManager)} {
		caller.Send(http.MethodDelete, "/sites/"+siteID+"/members/"+owner.UserID, nil).RequireStatus(http.StatusForbidden)
	}
}

func TestPreviousOwnerLeavesAfterATransfer(t *testing.T) {
	owner, siteID, _ := startSite(t)
	successor := owner.AddMember(siteID, api.RoleForeman)
	owner.Send(http.MethodPut, "/sites/"+siteID+"/owner", object{"user_id": successor.UserID}).RequireStatus(http.StatusNoContent)

	owner.Send(http.MethodDelete, "/sites/"+siteID+"/members/"+owner.UserID, nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, owner.Pull("").Sites)
}

func TestOwnershipPassesOnlyToAMember(t *testing.T) {
	owner, siteID, _ := startSite(t)
	stranger := owner.Server.Register(t, api.RoleSiteManager)

	owner.Send(http.MethodPut, "/sites/"+siteID+"/owner", object{"user_id": stranger.UserID}).RequireStatus(http.StatusNotFound)
}

func TestRoleChangeReachesTheMembersNextPull(t *testing.T) {
	owner, siteID, _ := startSite(t)
	member := owner.AddMember(siteID, api.RoleForeman)
	cursor := member.Pull("").Cursor

	owner.Patch("/sites/"+siteID+"/members/"+member.UserID, object{"role": "site_manager"}).RequireStatus(http.StatusNoContent)

	require.Equal(t, api.RoleSiteManager, member.Pull(cursor).Sites[0].Members[1].Role)
}
