package httpapi_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

var newProfile = object{"name": "Zoë O'Müller", "company": "Gerüstbau O'Müller", "role": "qualified_person"}

func newEmail() string {
	return uuid.NewString() + "@example.test"
}

func requestSignInCode(client *apitest.Client, email string) string {
	client.T.Helper()
	client.Post("/auth/magic", object{"email": email}).RequireStatus(http.StatusNoContent)
	return client.Server.TakeCode(client.T, domain.NormalizeEmail(email))
}

// signInByCode creates the account when email has none.
func signInByCode(client *apitest.Client, email string) *apitest.Client {
	client.T.Helper()
	signedIn := client.Server.NewClient(client.T)
	response := signedIn.Post("/auth/verify", object{"code": requestSignInCode(signedIn, email), "profile": newProfile})
	session := apitest.Decode[api.Session](response.RequireStatus(http.StatusOK))
	signedIn.Token, signedIn.UserID, signedIn.Email = session.Token, session.Profile.ID.String(), session.Profile.Email
	return signedIn
}

func TestCodeSignsInWithAddressAndCodeAsPeopleTypeThem(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)
	code := domain.Code(requestSignInCode(user, " "+strings.ToUpper(user.Email)+" "))

	response := user.Post("/auth/verify", object{"code": strings.ToLower(code.FormatGroups())})

	require.Equal(t, user.UserID, apitest.Decode[api.Session](response.RequireStatus(http.StatusOK)).Profile.ID.String())
}

func TestNewAddressKeepsItsCodeUntilItSendsAProfile(t *testing.T) {
	client := apitest.StartServer(t).NewClient(t)
	code := requestSignInCode(client, newEmail())
	client.Post("/auth/verify", object{"code": code}).RequireError(http.StatusUnprocessableEntity, domain.CodeProfileRequired)

	response := client.Post("/auth/verify", object{"code": code, "profile": newProfile})

	require.Equal(t, "Zoë O'Müller", apitest.Decode[api.Session](response.RequireStatus(http.StatusOK)).Profile.Name)
}

func TestCodeExpiresAfterFifteenMinutes(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)
	code := requestSignInCode(user, user.Email)

	response := user.At(time.Now().Add(15*time.Minute)).Post("/auth/verify", object{"code": code})

	response.RequireError(http.StatusUnprocessableEntity, domain.CodeInvalidCode)
}

func TestOneOfTwoParallelVerificationsSucceeds(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)
	body := []byte(`{"code": "` + requestSignInCode(user, user.Email) + `"}`)

	statuses := make([]int, 2)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() {
			response, err := user.TrySendBytes(http.MethodPost, "/auth/verify", "application/json", body)
			assert.NoError(t, err)
			statuses[index] = response.Status
		})
	}
	requests.Wait()

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
}

func TestFirstCodeSignInEndsTheSessionsOfWhoeverRegisteredTheAddress(t *testing.T) {
	registrant := apitest.StartServer(t).Register(t, api.RoleForeman)

	signInByCode(registrant, registrant.Email)

	registrant.Get("/profile").RequireStatus(http.StatusUnauthorized)
}

func TestFirstCodeSignInEndsThePassword(t *testing.T) {
	registrant := apitest.StartServer(t).Register(t, api.RoleForeman)

	signInByCode(registrant, registrant.Email)

	registrant.Post("/auth/login", object{"email": registrant.Email, "password": apitest.Password}).RequireStatus(http.StatusUnauthorized)
}

func TestLaterCodeSignInKeepsOtherSessions(t *testing.T) {
	user := signInByCode(apitest.StartServer(t).NewClient(t), newEmail())

	signInByCode(user, user.Email)

	user.Get("/profile").RequireStatus(http.StatusOK)
}

func TestSignInMailUsesTheAccountsLanguage(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)

	user.Post("/auth/magic", object{"email": user.Email, "language": "en"})

	require.Equal(t, "Ihr Anmeldelink für Standfest", user.Server.TakeMails(t, user.Email)[0].Subject)
}

func TestLinkPageHandsTheCodeOverWithoutConsumingIt(t *testing.T) {
	user := apitest.StartServer(t).Register(t, api.RoleForeman)
	code := requestSignInCode(user, user.Email)

	page := user.Get("/links/sign-in?code=" + code).RequireStatus(http.StatusOK)

	require.Contains(t, string(page.Content), `href="standfest://sign-in?code=`+code+`"`)
	user.Post("/auth/verify", object{"code": code}).RequireStatus(http.StatusOK)
}

func TestLinkPageDoesNotRepeatOtherText(t *testing.T) {
	page := apitest.StartServer(t).NewClient(t).WithHeader("Accept-Language", "en-GB,en;q=0.9").Get("/links/invitation?code=%3Cscript%3E")

	require.Contains(t, string(page.Content), "This link is incomplete")
	require.NotContains(t, string(page.Content), "script")
}

func TestFirstCodeSignInCancelsTheDeletionRequest(t *testing.T) {
	registrant := apitest.StartServer(t).Register(t, api.RoleForeman)
	registrant.Post("/deletion-requests", nil).RequireStatus(http.StatusCreated)

	owner := signInByCode(registrant, registrant.Email)

	require.Nil(t, owner.Pull("").Profile.DeletionRequest)
}

func TestCancelledDeletionRequestIsMailedToTheAddress(t *testing.T) {
	registrant := apitest.StartServer(t).Register(t, api.RoleForeman)
	registrant.Post("/deletion-requests", nil).RequireStatus(http.StatusCreated)

	signInByCode(registrant, registrant.Email)

	mails := registrant.Server.TakeMails(t, registrant.Email)
	require.Len(t, mails, 1)
	require.Equal(t, "Ihr Standfest-Konto wird nicht gelöscht", mails[0].Subject)
}
