package websocket_test

import (
	"net/http"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
)

const (
	closeUnauthorized = 4401
	listenerQuery     = "FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// startQuietSite creates a site on an instance that it then stops, so that no notification is left in flight.
// The clients that it returns talk to a new instance whose listener is connected.
func startQuietSite(t *testing.T) (owner, foreman *apitest.Client, scaffoldID string) {
	setupServer := apitest.StartServer(t)
	owner = setupServer.Register(t, api.RoleQualifiedPerson)
	siteID, scaffoldID := owner.CreateSiteWithScaffold()
	foreman = owner.AddMember(siteID, api.RoleForeman)
	setupServer.Stop()
	setupServer.WaitForRows(t, 0, "SELECT "+listenerQuery)
	server := apitest.StartServer(t)
	server.WaitForRows(t, 1, "SELECT "+listenerQuery)
	return owner.On(t, server), foreman.On(t, server), scaffoldID
}

func openAccepted(client *apitest.Client) apitest.LiveConnection {
	connection := client.OpenLive()
	connection.RequirePull()
	return connection
}

func TestMemberHearsOfAPush(t *testing.T) {
	owner, foreman, scaffoldID := startQuietSite(t)
	connection := openAccepted(foreman)

	owner.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))

	connection.RequirePull()
}

func TestMemberHearsOfAPushToAnotherInstance(t *testing.T) {
	owner, foreman, scaffoldID := startQuietSite(t)
	connection := openAccepted(foreman)

	owner.On(t, apitest.StartServer(t)).Create("/inspections", apitest.NewDailyCheck(scaffoldID))

	connection.RequirePull()
}

func TestUserHearsOfTheirNewSite(t *testing.T) {
	owner, _, _ := startQuietSite(t)
	connection := openAccepted(owner)

	owner.Create("/sites", apitest.NewSite())

	connection.RequirePull()
}

func TestUserHearsOfAProfileChange(t *testing.T) {
	owner, _, _ := startQuietSite(t)
	connection := openAccepted(owner)

	owner.Patch("/profile", apitest.NewPush(apitest.Object{"notify_due": false})).RequireStatus(http.StatusOK)

	connection.RequirePull()
}

func TestRemovedMemberHearsOfTheRemovalAndNothingAfterIt(t *testing.T) {
	owner, foreman, scaffoldID := startQuietSite(t)
	ownerConnection, foremanConnection := openAccepted(owner), openAccepted(foreman)
	owner.Server.ExecuteSQL(t, "DELETE FROM site_members WHERE user_id = $1", foreman.UserID)
	foremanConnection.RequirePull()

	owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID))
	ownerConnection.RequirePull()

	foreman.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	require.Zero(t, foremanConnection.RequireClose(closeUnauthorized))
}

func TestLogoutOnAnotherInstanceClosesTheConnection(t *testing.T) {
	owner, _, _ := startQuietSite(t)
	connection := openAccepted(owner)

	owner.On(t, apitest.StartServer(t)).Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	connection.RequireClose(closeUnauthorized)
}

func TestInvalidTokenIsRefused(t *testing.T) {
	client := apitest.StartServer(t).NewClient(t)
	client.Token = "not-a-token"

	require.Zero(t, client.OpenLive().RequireClose(closeUnauthorized))
}

func TestListenerReconnectsAndMakesUpForTheGap(t *testing.T) {
	owner, foreman, scaffoldID := startQuietSite(t)
	connection := openAccepted(foreman)

	require.Equal(t, 1, owner.Server.ExecuteSQL(t, "SELECT pg_terminate_backend(pid) "+listenerQuery))

	connection.RequirePull()
	owner.Create("/inspections", apitest.NewDailyCheck(scaffoldID))
	connection.RequirePull()
}

func TestShutdownClosesConnectionsAsGoingAway(t *testing.T) {
	owner, _, _ := startQuietSite(t)
	connection := openAccepted(owner)

	owner.Server.Stop()

	connection.RequireClose(websocket.CloseGoingAway)
}

func TestPlainRequestIsAskedToUpgrade(t *testing.T) {
	apitest.StartServer(t).NewClient(t).Get("/live").RequireStatus(http.StatusUpgradeRequired)
}
