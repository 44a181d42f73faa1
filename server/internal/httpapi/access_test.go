package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
)

var callerNames = []string{"no_token", "non_member", "removed_member", "foreman", "site_manager", "qualified_person", "owner"}

// accessStatuses follows callerNames. The owner's site role is foreman.
type accessStatuses [7]int

func allowAnyone(status int) accessStatuses {
	return accessStatuses{status, status, status, status, status, status, status}
}

func allowAccounts(status int) accessStatuses {
	return accessStatuses{401, status, status, status, status, status, status}
}

func allowMembers(status int) accessStatuses {
	return accessStatuses{401, 404, 404, status, status, status, status}
}

func allowEditors(status int) accessStatuses {
	return accessStatuses{401, 404, 404, 403, status, status, status}
}

func allowInviters(status int) accessStatuses {
	return accessStatuses{401, 404, 404, 403, status, 403, status}
}

func allowOwner(status int) accessStatuses {
	return accessStatuses{401, 404, 404, 403, 403, 403, status}
}

// accessFixture is a new site, on which caller has the standing that its name says.
type accessFixture struct {
	caller, owner, otherMember *apitest.Client
	// author is the caller if that is or was a member, else the owner.
	author                       *apitest.Client
	siteID, sitePath, scaffoldID string
	defectID, photoID            string
}

func newAccessFixture(t *testing.T, server *apitest.Server, callerName string) accessFixture {
	f := accessFixture{owner: server.Register(t, api.RoleForeman), photoID: uuid.NewString()}
	f.siteID, f.scaffoldID = f.owner.CreateSiteWithScaffold()
	f.sitePath, f.otherMember = "/sites/"+f.siteID, f.owner.AddMember(f.siteID, api.RoleForeman)
	switch callerName {
	case "no_token":
		f.caller, f.author = server.NewClient(t), f.owner
	case "non_member":
		f.caller, f.author = server.Register(t, api.RoleQualifiedPerson), f.owner
	case "owner":
		f.caller, f.author = f.owner, f.owner
	case "removed_member":
		f.caller = f.owner.AddMember(f.siteID, api.RoleSiteManager)
		f.author = f.caller
	default:
		f.caller = f.owner.AddMember(f.siteID, api.Role(callerName))
		f.author = f.caller
	}
	f.defectID = f.author.Create("/defects", apitest.NewRedDefect(f.scaffoldID, f.photoID))
	if callerName == "removed_member" {
		f.owner.Send(http.MethodDelete, f.sitePath+"/members/"+f.caller.UserID, nil).RequireStatus(http.StatusNoContent)
	}
	return f
}

func (f accessFixture) createInvitation() string {
	inviteAddress(f.owner, f.siteID, newEmail())
	return getInvitationPath(f.owner, f.siteID)
}

func (f accessFixture) uploadOwnersPhoto() string {
	photoID := uuid.NewString()
	defectID := f.owner.Create("/defects", apitest.NewRedDefect(f.scaffoldID, photoID))
	return apitest.Decode[api.Photo](f.owner.UploadPhoto(defectID, photoID, apitest.NewJPEG(8, 8))).ObjectKey.MustGet()
}

// getLiveStatus maps a refused token to 401. A connection only ever says "pull".
func (f accessFixture) getLiveStatus() int {
	connection := f.caller.OpenLive()
	if _, _, err := connection.ReadMessage(); err != nil {
		require.ErrorContains(f.caller.T, err, "4401")
		return http.StatusUnauthorized
	}
	return http.StatusSwitchingProtocols
}

// getPullStatus maps a page without the site's records to 404.
func (f accessFixture) getPullStatus() int {
	response := f.caller.Get("/sync")
	if page := apitest.Decode[api.SyncPage](response); response.Status == http.StatusOK && len(page.Sites)+len(page.Scaffolds)+len(page.Defects) == 0 {
		return http.StatusNotFound
	}
	return response.Status
}

func TestEveryRouteHasAnAccessCase(t *testing.T) {
	specification, err := api.LoadSpecification()
	require.NoError(t, err)
	for _, item := range specification.Paths.Map() {
		for _, operation := range item.Operations() {
			require.Contains(t, slices.Collect(maps.Keys(accessCases)), operation.OperationID)
		}
	}
}

func TestAccessByRouteAndCaller(t *testing.T) {
	server := apitest.StartServer(t)
	for caseName, accessCase := range accessCases {
		for index, callerName := range callerNames {
			t.Run(caseName+"/"+callerName, func(t *testing.T) {
				t.Parallel()
				require.Equal(t, accessCase.expected[index], accessCase.send(newAccessFixture(t, server, callerName)))
			})
		}
	}
}
