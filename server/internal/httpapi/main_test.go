package httpapi_test

import (
	"testing"

	"standfest/server/api"
	"standfest/server/internal/apitest"
)

type object = apitest.Object

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// startSite returns a qualified person who owns a site with one scaffold that is not released.
func startSite(t *testing.T) (owner *apitest.Client, siteID, scaffoldID string) {
	t.Helper()
	owner = apitest.StartServer(t).Register(t, api.RoleQualifiedPerson)
	siteID, scaffoldID = owner.CreateSiteWithScaffold()
	return owner, siteID, scaffoldID
}
