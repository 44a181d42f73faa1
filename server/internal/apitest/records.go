package apitest

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
)

// Create pushes a new record, requires 201 and returns its id.
func (c *Client) Create(path string, body Object) string {
	c.T.Helper()
	return Decode[api.PushReceipt](c.Post(path, body).RequireStatus(http.StatusCreated)).ClientID.String()
}

// CreateSiteWithScaffold creates a site of the client's with one scaffold that is not released.
func (c *Client) CreateSiteWithScaffold() (siteID, scaffoldID string) {
	c.T.Helper()
	siteID = c.Create("/sites", NewSite())
	return siteID, c.Create("/scaffolds", NewScaffold(siteID))
}

// Pull returns the page after cursor. An empty cursor starts a first sync.
func (c *Client) Pull(cursor string) api.SyncPage {
	c.T.Helper()
	return Decode[api.SyncPage](c.Get("/sync?since=" + cursor).RequireStatus(http.StatusOK))
}

// PullScaffold returns a scaffold from the first page of a first sync.
func (c *Client) PullScaffold(scaffoldID string) api.Scaffold {
	c.T.Helper()
	for _, scaffold := range c.Pull("").Scaffolds {
		if scaffold.ID.String() == scaffoldID {
			return scaffold
		}
	}
	require.FailNow(c.T, "the first page lacks the scaffold", scaffoldID)
	return api.Scaffold{}
}

// MarkEmailVerified verifies the client's address without a mailed code.
func (c *Client) MarkEmailVerified() {
	c.T.Helper()
	c.Server.ExecuteSQL(c.T, "UPDATE users SET email_verified = true WHERE id = $1", c.UserID)
}

// AddMember registers an account and makes it a verified member of the client's site, as an accepted invitation does.
func (c *Client) AddMember(siteID string, role api.Role) *Client {
	c.T.Helper()
	member := c.Server.Register(c.T, role)
	member.MarkEmailVerified()
	c.Server.ExecuteSQL(c.T, `WITH site AS (UPDATE sites SET sync_version = sync_version + 1, version = sync_version + 1 WHERE id = $1)
		INSERT INTO site_members (site_id, user_id, role, joined_at) VALUES ($1, $2, $3, now())`, siteID, member.UserID, string(role))
	return member
}

// PullAllPages pulls until has_more is false.
func (c *Client) PullAllPages(cursor string) (pages []api.SyncPage) {
	c.T.Helper()
	for hasMore := true; hasMore; {
		page := c.Pull(cursor)
		pages, cursor, hasMore = append(pages, page), page.Cursor, page.HasMore
	}
	return pages
}

// ListInspectionIDs returns the ids in the order of pages.
func ListInspectionIDs(pages ...api.SyncPage) (ids []string) {
	for _, page := range pages {
		for _, inspection := range page.Inspections {
			ids = append(ids, inspection.ID.String())
		}
	}
	return ids
}
