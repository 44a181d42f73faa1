// Package devprocess builds and runs the server's binaries on loopback, for the operations tests and the benchmark.
package devprocess

import (
	"errors"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"time"
)

const (
	// ReleasePackage and DevPackage are the two entry points.
	ReleasePackage = "standfest/server/cmd/standfest-server"
	DevPackage     = "standfest/server/dev"

	startTimeout = time.Minute
	pollInterval = 20 * time.Millisecond
)

// Build compiles mainPackage to a static binary in outputDirectory, and returns its path.
func Build(mainPackage, outputDirectory string) (string, error) {
	path := filepath.Join(outputDirectory, filepath.Base(mainPackage))
	command := exec.Command("go", "build", "-o", path, mainPackage)
	command.Env = append(os.Environ(), "CGO_ENABLED=0")
	if output, err := command.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build %s: %w: %s", mainPackage, err, output)
	}
	return path, nil
}

// FindFreePort returns a loopback port that was free a moment ago.
func FindFreePort() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", fmt.Errorf("find a free port: %w", err)
	}
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port), listener.Close()
}

// Process is a running server.
type Process struct {
	command   *exec.Cmd
	exited    chan struct{}
	exitError error
}

// Start runs command and waits until it accepts connections on the loopback port.
func Start(command *exec.Cmd, port string) (*Process, error) {
	command.Stderr = os.Stderr
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start %s: %w", command.Path, err)
	}
	process := &Process{command: command, exited: make(chan struct{})}
	go func() {
		process.exitError = command.Wait()
		close(process.exited)
	}()
	for deadline := time.After(startTimeout); ; {
		if connection, err := net.Dial("tcp", "127.0.0.1:"+port); err == nil {
			return process, connection.Close()
		}
		select {
		case <-process.exited:
			return nil, fmt.Errorf("%s exited before it listened: %v", command.Path, command.ProcessState)
		case <-deadline:
			return nil, errors.Join(fmt.Errorf("%s did not listen within %s", command.Path, startTimeout), process.Stop(os.Kill))
		case <-time.After(pollInterval):
		}
	}
}

// Stop sends signal unless the process has exited, waits, and returns an error unless its exit status is 0.
func (p *Process) Stop(signal os.Signal) error {
	if err := p.command.Process.Signal(signal); err != nil && !errors.Is(err, os.ErrProcessDone) {
		return fmt.Errorf("send %s to %s: %w", signal, p.command.Path, err)
	}
	<-p.exited
	return p.exitError
}

// ReadPeakRSSMiB returns the highest resident memory of the running process so far. It needs Linux.
func (p *Process) ReadPeakRSSMiB() (float64, error) {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.command.Process.Pid))
	if err != nil {
		return 0, fmt.Errorf("read process status: %w", err)
	}
	_, remainder, _ := strings.Cut(string(status), "VmHWM:")
	var kibibytes float64
	if _, err := fmt.Sscan(remainder, &kibibytes); err != nil {
		return 0, fmt.Errorf("parse VmHWM: %w", err)
	}
	return kibibytes / 1024, nil
}

// FindPostgresProgram returns the path of a PostgreSQL program, which distributions often keep off the PATH.
func FindPostgresProgram(name string) (string, error) {
	directory, err := exec.Command("pg_config", "--bindir").Output()
	if err != nil {
		return "", fmt.Errorf("run pg_config to find %s: %w", name, err)
	}
	return filepath.Join(strings.TrimSpace(string(directory)), name), nil
}
