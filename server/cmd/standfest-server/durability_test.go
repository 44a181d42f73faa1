package main_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

const (
	writerCount         = 4
	roundsBetweenFaults = 20
)

// workload pushes a check, a defect and a photo per round. Like the app, it retries each until it is acknowledged.
type workload struct {
	owner      *apitest.Client
	scaffoldID string
	writers    errgroup.Group
	isStopping atomic.Bool
	retryCount atomic.Int64

	mutex             sync.Mutex
	checkIDs          []string
	photoContentsByID map[string][]byte
}

func startWorkload(release *deployment) *workload {
	load := &workload{photoContentsByID: map[string][]byte{}}
	load.owner, load.scaffoldID = release.registerOwner()
	for range writerCount {
		load.writers.Go(func() (err error) {
			for err == nil && !load.isStopping.Load() {
				err = load.pushRound()
			}
			return err
		})
	}
	release.t.Cleanup(func() { load.isStopping.Store(true) })
	return load
}

func (w *workload) pushRound() error {
	photoID := uuid.NewString()
	check, defect := apitest.NewDailyCheck(w.scaffoldID), apitest.NewRedDefect(w.scaffoldID, photoID)
	content := append(apitest.NewPaddedJPEG(100<<10), photoID...)
	checkBody, checkError := json.Marshal(check)
	defectBody, defectError := json.Marshal(defect)
	contentType, photoBody, photoError := apitest.EncodePhotoUpload(defect["client_id"].(string), photoID, content)
	err := errors.Join(checkError, defectError, photoError,
		w.pushUntilAcknowledged("/inspections", "application/json", checkBody),
		w.pushUntilAcknowledged("/defects", "application/json", defectBody),
		w.pushUntilAcknowledged("/photos", contentType, photoBody))
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.checkIDs, w.photoContentsByID[photoID] = append(w.checkIDs, check["client_id"].(string)), content
	return err
}

// pushUntilAcknowledged fails on a 4xx, since the app would give the record up.
func (w *workload) pushUntilAcknowledged(path, contentType string, body []byte) error {
	for ticks, deadline := time.Tick(apitest.PollInterval), time.Now().Add(apitest.Timeout); time.Now().Before(deadline); <-ticks {
		response, err := w.owner.TrySendBytes(http.MethodPost, path, contentType, body)
		switch {
		case err != nil || response.Status >= http.StatusInternalServerError:
			w.retryCount.Add(1)
		case response.Status >= http.StatusBadRequest:
			return fmt.Errorf("%s answered %d: %s", path, response.Status, response.Content)
		default:
			return nil
		}
	}
	return fmt.Errorf("%s was not acknowledged within %s", path, apitest.Timeout)
}

func (w *workload) countRounds() int {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return len(w.checkIDs)
}

func (w *workload) waitForProgress() {
	expectedCount := w.countRounds() + roundsBetweenFaults
	require.Eventually(w.owner.T, func() bool { return w.countRounds() >= expectedCount }, apitest.Timeout, apitest.PollInterval)
}

// requireNothingLost ends the workload, and compares what was acknowledged with what a first sync returns.
func (w *workload) requireNothingLost() {
	t := w.owner.T
	w.waitForProgress()
	w.isStopping.Store(true)
	require.NoError(t, w.writers.Wait())
	require.Positive(t, w.retryCount.Load(), "the faults hit no request")

	var storedCheckIDs []string
	storedPhotoCount := 0
	for _, page := range w.owner.PullAllPages("") {
		storedCheckIDs = append(storedCheckIDs, apitest.ListInspectionIDs(page)...)
		for _, defect := range page.Defects {
			photo := defect.Photos[0]
			content := w.owner.Get("/photos/" + photo.ObjectKey.GetOrEmpty()).RequireStatus(http.StatusOK).Content
			require.True(t, bytes.Equal(w.photoContentsByID[photo.ID.String()], content), "photo %s differs", photo.ID)
			storedPhotoCount++
		}
	}
	require.ElementsMatch(t, w.checkIDs, storedCheckIDs)
	require.Equal(t, len(w.photoContentsByID), storedPhotoCount)
}

func TestKilledServerLosesNoAcknowledgedRecord(t *testing.T) {
	release := newDeployment(t, apitest.CreateDatabase(t)).start()
	load := startWorkload(release)

	for range 3 {
		load.waitForProgress()
		require.ErrorContains(t, release.process.Stop(os.Kill), "killed")
		release.start()
	}

	load.requireNothingLost()
}

func TestCrashedPostgresLosesNoAcknowledgedRecord(t *testing.T) {
	postgres := startCluster(t)
	load := startWorkload(newDeployment(t, postgres.getURL()).start())

	for range 2 {
		load.waitForProgress()
		postgres.crash()
		postgres.start()
	}

	load.requireNothingLost()
}

func TestDatabaseOutageAnswers503AndKeepsSessions(t *testing.T) {
	postgres := startCluster(t)
	owner, _ := newDeployment(t, postgres.getURL()).start().registerOwner()

	postgres.crash()
	responses := []apitest.Response{owner.Get("/sync"), owner.Get("/readyz")}
	owner.Get("/healthz").RequireStatus(http.StatusOK)
	postgres.start()

	for _, response := range responses {
		response.RequireError(http.StatusServiceUnavailable, domain.CodeUnavailable)
	}
	require.Eventually(t, func() bool {
		response, err := owner.TrySendBytes(http.MethodGet, "/sync", "", nil)
		return err == nil && response.Status == http.StatusOK
	}, apitest.Timeout, apitest.PollInterval)
}
